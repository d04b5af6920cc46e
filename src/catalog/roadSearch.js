import {computeDistanceKm} from './distance';
import {listSpellings, normalizeText} from './normalization';

const COUNTRY_ABBREVIATIONS = {AE: ['UAE'], GB: ['UK'], NZ: ['NZ'], US: ['USA']};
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
      const names = [...(countryNamesByCode[code] ?? []), ...(COUNTRY_ABBREVIATIONS[code] ?? [])];
      countryTexts.set(code, names.flatMap(listSpellings).join(' '));
    }
    return countryTexts.get(code);
  };

  const entries = roads.map(road => {
    const names = [road.name, ...road.aliases].flatMap(listSpellings);
    const countries = [road.country, road.borderCountry].filter(Boolean).map(getCountryText);
    return {
      road,
      name: names[0],
      nameWords: ` ${names.join(' ')}`,
      allWords: ` ${[...names, ...listSpellings(road.region), ...countries].join(' ')}`,
      compactNames: names.map(name => name.replace(/ /g, '')).join(' '),
    };
  });
  // The names are normalized, so code unit order is alphabetical and needs no collator.
  return entries.sort((first, second) => (first.name < second.name ? -1 : 1));
}

/**
 * Returns `{road, distanceKm}` for each road that matches every word of `query`: nearest first
 * with a `position`, and otherwise best match first, then by name.
 */
export function searchRoadIndex(roadIndex, query, {position = null} = {}) {
  const roads = findMatchingRoads(roadIndex, normalizeText(query));
  if (!position) {
    return roads.map(road => ({road, distanceKm: null}));
  }
  return roads
    .map(road => ({road, distanceKm: computeDistanceKm(position, road)}))
    .sort((first, second) => first.distanceKm - second.distanceKm);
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
