import catalogRoads from '../generated/catalogRoads.json';
import {buildRoadIndex, searchRoadIndex} from './roadSearch';

export {computeDistanceKm} from './distance';
export {isUsuallyClosed} from './seasons';

const roadsById = new Map(catalogRoads.map(road => [road.id, road]));

export function findRoad(catalogId) {
  return roadsById.get(catalogId);
}

/**
 * Indexes the catalogue and returns `searchRoads(query, {position})`.
 *
 * @param {Record<string, string[]>} countryNamesByCode Each country's names in all languages.
 */
export function createRoadSearch(countryNamesByCode) {
  const roadIndex = buildRoadIndex(catalogRoads, countryNamesByCode);
  return (query, options) => searchRoadIndex(roadIndex, query, options);
}
