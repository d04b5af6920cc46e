import fc from 'fast-check';
import catalogRoads from '../generated/catalogRoads.json';
import {createRoadSearch} from '.';

const BORMIO = {lat: 46.4672, lon: 10.3701};

const searchRoads = createRoadSearch({
  AT: ['Austria', 'Österreich'],
  CH: ['Switzerland', 'Schweiz'],
  IT: ['Italy', 'Italien'],
  NO: ['Norway', 'Norwegen'],
});

function searchNames(query, options) {
  return searchRoads(query, options).map(({road}) => road.name);
}

describe('matching', () => {
  test.each([
    ['an alias', 'stilfser', 'Stelvio Pass'],
    ['upper case and extra spaces', '  STELVIO   pass ', 'Stelvio Pass'],
    ['a name without its accents', 'vrsic', 'Vršič Pass'],
    ['ß', 'Großglockner', 'Grossglockner High Alpine Road'],
    ['o for ø', 'ornevegen', 'Geiranger Eagle Road'],
    ['d for đ', 'deo hai van', 'Hai Van Pass'],
    ['o for ö', 'grodner', 'Gardena Pass'],
    ['oe for ö', 'groedner', 'Gardena Pass'],
    ['a typographic apostrophe', 'col de l’iseran', "Col de l'Iseran"],
    ['a missing apostrophe', 'arthurs pass', "Arthur's Pass"],
    ['a missing space', 'stilfserjoch', 'Stelvio Pass'],
    ['the end of a compound', 'glockner', 'Grossglockner High Alpine Road'],
    ['words in another order', 'joch stilfser', 'Stelvio Pass'],
    ['a name and its country', 'trollstigen norway', 'Trollstigen'],
    ['a name and its border country', 'timmelsjoch italien', 'Timmelsjoch'],
    ['a name and its region', 'furka vorarlberg', 'Furkajoch'],
    ['an English region alias', 'bernina grisons', 'Bernina Pass'],
    ['ue in a German region alias', 'gardena suedtirol', 'Gardena Pass'],
    ['an added "St"', 'st gotthard', 'Gotthard Pass'],
    ['an added "Pass"', 'grossglockner pass', 'Grossglockner High Alpine Road'],
    ['a partly typed generic word', 'grossglockner pa', 'Grossglockner High Alpine Road'],
    ['"Mt" for "Mount"', 'mt. hotham', 'Great Alpine Road'],
    ['a Japanese alias', 'ビーナスライン', 'Venus Line'],
    ['a name beside an emoji', 'stelvio 🏍️', 'Stelvio Pass'],
  ])('accepts %s', (_description, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  test.each([
    ['St Gotthard Pass', 'Gotthard Pass'],
    ['St. Gotthard', 'Gotthard Pass'],
    ['Trollstigen Pass', 'Trollstigen'],
    ['Passo di Stelvio', 'Stelvio Pass'],
    ['Passo della Stelvio', 'Stelvio Pass'],
    ['Col de Galibier', 'Col du Galibier'],
    ['Colle del Galibier', 'Col du Galibier'],
    ['Mt Washington', 'Mount Washington Auto Road'],
    ['Mt Evans', 'Mount Blue Sky Scenic Byway'],
  ])('the common name "%s" lists %s first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ['switzerland', 'CH'],
    ['Schweiz', 'CH'],
    ['oesterreich', 'AT'],
    ['usa', 'US'],
    ['u.s.a.', 'US'],
    ['U.K.', 'GB'],
    ['great britain', 'GB'],
    ['czech republic', 'CZ'],
  ])('"%s" lists exactly the roads in or on the border of %s', (query, code) => {
    const expectedNames = catalogRoads
      .filter(road => road.country === code || road.borderCountry === code)
      .map(road => road.name);

    expect(new Set(searchNames(query))).toEqual(new Set(expectedNames));
  });

  test('requires every word to match', () => {
    expect(searchNames('stelvio norway')).toEqual([]);
  });

  test.each(['atlantis pass', 'sankt puerto'])('does not list every road for "%s"', query => {
    expect(searchNames(query)).toEqual([]);
  });

  test('finds nothing for an unknown name in another script', () => {
    expect(searchNames('Москва')).toEqual([]);
  });

  test('lists the whole catalogue for a blank query', () => {
    expect(searchRoads(' ')).toHaveLength(catalogRoads.length);
  });

  test('keeps a road listed at every keystroke of its name or alias', () => {
    const roads = fc.constantFrom(...catalogRoads);
    fc.assert(
      fc.property(roads, fc.nat(), fc.nat(30), (road, nameIndex, length) => {
        const names = [road.name, ...road.aliases];
        const query = names[nameIndex % names.length].slice(0, length);

        expect(searchNames(query)).toContain(road.name);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('order', () => {
  test('is alphabetical without a query, ignoring accents', () => {
    const names = searchNames('').filter(name => /^[OÖ]/.test(name));

    expect(names).toEqual([...names].sort(new Intl.Collator('en').compare));
  });

  test('puts a name that starts with the query before other matches', () => {
    expect(searchNames('sella')).toEqual(['Sella Pass', 'Monte Zoncolan']);
  });

  test('puts a match in the name before a match in the region', () => {
    const expectedNames = ['San Bernardino Pass', 'Grimsel Pass'];

    expect(searchNames('bern').filter(name => expectedNames.includes(name))).toEqual(expectedNames);
  });

  test('is nearest first with a position', () => {
    expect(searchNames('switzerland', {position: BORMIO}).slice(0, 2)).toEqual([
      'Umbrail Pass',
      'Ofen Pass',
    ]);
  });
});

describe('distance', () => {
  test('is measured from the position', () => {
    expect(searchRoads('stelvio', {position: BORMIO})[0].distanceKm).toBeCloseTo(9.3, 1);
  });

  test('is null without a position', () => {
    expect(searchRoads('stelvio', {position: null})[0].distanceKm).toBeNull();
  });
});
