import {computeDistanceKm} from './distance';
import {listSpellings, normalizeText} from './normalization';

const COUNTRY_ALIASES = {
  AE: ['UAE', 'VAE'],
  CZ: ['Czech Republic', 'Tschechische Republik'],
  GB: ['UK', 'GB', 'Great Britain', 'Großbritannien'],
  NZ: ['NZ'],
  US: ['USA', 'United States of America', 'Vereinigte Staaten von Amerika'],
};
const REGION_ALIASES = {
  Bavaria: ['Bayern'],
  Carinthia: ['Kärnten'],
  Graubünden: ['Grisons', 'Grigioni'],
  Hesse: ['Hessen'],
  Lombardy: ['Lombardia', 'Lombardei'],
  'Lower Saxony': ['Niedersachsen'],
  Piedmont: ['Piemonte'],
  'Rhineland-Palatinate': ['Rheinland-Pfalz'],
  'South Tyrol': ['Südtirol', 'Alto Adige'],
  Styria: ['Steiermark'],
  Thuringia: ['Thüringen'],
  Ticino: ['Tessin'],
  Tuscany: ['Toscana', 'Toskana'],
  Tyrol: ['Tirol'],
  Valais: ['Wallis'],
};
// Riders add these to names that lack them: "St Gotthard", "Grossglockner Pass".
const GENERIC_WORDS = [
  ...['pass', 'passo', 'paso', 'col', 'colle', 'puerto', 'joch'],
  ...['road', 'route', 'highway', 'strasse'],
  ...['st', 'saint', 'sankt', 'mt', 'mount', 'mont', 'monte'],
  ...['the', 'de', 'del', 'della', 'dello', 'des', 'di', 'du', 'la', 'le'],
];
// "glockner" should find Grossglockner, but "usa" should not find Babusar Pass.
const MIN_INFIX_LENGTH = 4;
const MATCH_RANK = {namePrefix: 0, nameWords: 1, areaWords: 2, infix: 3};

/**
 * Normalizes each road's text once, so that a keystroke costs only substring searches. Each word
 * in the index follows a space, so that " word" matches only at the start of a word.
 */
export function buildRoadIndex(roads, countryNamesByCode) {
  const countryTexts = new Map();
  const getCountryText = code => {
    if (!countryTexts.has(code)) {
      const names = [...(countryNamesByCode[code] ?? []), ...(COUNTRY_ALIASES[code] ?? [])];
      countryTexts.set(code, names.flatMap(listSpellings).join(' '));
    }
    return countryTexts.get(code);
  };

  const entries = roads.map(road => {
    const names = [road.name, ...road.aliases].flatMap(listSpellings);
    const regions = [road.region, ...(REGION_ALIASES[road.region] ?? [])].flatMap(listSpellings);
    const countries = [road.country, road.borderCountry].filter(Boolean).map(getCountryText);
    return {
      road,
      name: names[0],
      nameWords: ` ${names.join(' ')}`,
      allWords: ` ${[...names, ...regions, ...countries].join(' ')}`,
      compactNames: names.map(name => name.replace(/ /g, '')).join(' '),
    };
  });
  // The names are normalized, so code unit order is alphabetical and needs no collator.
  return entries.sort((first, second) => (first.name < second.name ? -1 : 1));
}

/**
 * Returns `{road, distanceKm}` for each road that matches every word of `query`: nearest first
 * with a `position`, and otherwise best match first, then by name. If no road matches, the search
 * is repeated without the generic words.
 */
export function searchRoadIndex(roadIndex, query, {position = null} = {}) {
  const roads = findRoadsWithFallback(roadIndex, normalizeText(query));
  if (!position) {
    return roads.map(road => ({road, distanceKm: null}));
  }
  return roads
    .map(road => ({road, distanceKm: computeDistanceKm(position, road)}))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

function findRoadsWithFallback(roadIndex, normalizedQuery) {
  const roads = findMatchingRoads(roadIndex, normalizedQuery);
  if (roads.length > 0) {
    return roads;
  }
  const specificQuery = removeGenericWords(normalizedQuery);
  const canRetry = specificQuery !== '' && specificQuery !== normalizedQuery;
  return canRetry ? findMatchingRoads(roadIndex, specificQuery) : [];
}

/** Also removes their prefixes, so that a road stays listed while such a word is being typed. */
function removeGenericWords(normalizedQuery) {
  return normalizedQuery
    .split(' ')
    .filter(word => !GENERIC_WORDS.some(genericWord => genericWord.startsWith(word)))
    .join(' ');
}

function findMatchingRoads(roadIndex, normalizedQuery) {
  const terms = normalizedQuery.split(' ').map(word => ({word, wordStart: ` ${word}`}));
  const roadsByRank = Object.values(MATCH_RANK).map(() => []);
  for (const entry of roadIndex) {
    if (terms.every(term => matchesTerm(entry, term))) {
      roadsByRank[rankMatch(entry, normalizedQuery, terms)].push(entry.road);
    }
  }
  return roadsByRank.flat();
}

function matchesTerm(entry, {word, wordStart}) {
  return (
    entry.allWords.includes(wordStart) ||
    (word.length >= MIN_INFIX_LENGTH && entry.compactNames.includes(word))
  );
}

function rankMatch(entry, normalizedQuery, terms) {
  if (entry.name.startsWith(normalizedQuery)) {
    return MATCH_RANK.namePrefix;
  }
  if (terms.every(term => entry.nameWords.includes(term.wordStart))) {
    return MATCH_RANK.nameWords;
  }
  if (terms.every(term => entry.allWords.includes(term.wordStart))) {
    return MATCH_RANK.areaWords;
  }
  return MATCH_RANK.infix;
}
