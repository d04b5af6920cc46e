import {computeDistanceKm, findRoad} from '../../catalog';
import {createUuid} from '../createUuid';
import {refreshForecasts} from '../forecasts/refreshForecasts';
import {selectCanAddDestination} from '../premium/planRules';
import {destinationAdded, selectDestinations} from './destinationsSlice';
import {truncateName} from './inputParsers';

const DUPLICATE_RADIUS_KM = 0.1;

function isSameLocation(first, second) {
  if (first.catalogId && second.catalogId) {
    return first.catalogId === second.catalogId;
  }
  return computeDistanceKm(first, second) <= DUPLICATE_RADIUS_KM;
}

/** `source` is a catalogue road with its `catalogId`, or a result of GET /geocode. */
function createDestination(source) {
  const {catalogId, name, lat, lon, elevationM, country = null, region = null} = source;
  const {bearingDeg = null, shaded = false, webcamUrl = null} = source;
  return {
    id: createUuid(),
    catalogId,
    name: truncateName(name),
    lat,
    lon,
    elevationM,
    country,
    region,
    bearingDeg,
    shaded,
    webcamUrl,
    alertsOn: false,
    createdAt: new Date().toISOString(),
  };
}

const addDestination = source => (dispatch, getState) => {
  if (selectDestinations(getState()).some(saved => isSameLocation(saved, source))) {
    return 'duplicate';
  }
  if (!selectCanAddDestination(getState())) {
    return 'limitReached';
  }
  const destination = createDestination(source);
  dispatch(destinationAdded(destination));
  dispatch(refreshForecasts({destinationIds: [destination.id]}));
  return 'added';
};

/** The thunk returns 'added', 'duplicate' or 'limitReached'. */
export const addCatalogRoad = catalogId => addDestination({...findRoad(catalogId), catalogId});

/** Like `addCatalogRoad`. A road that only a newer server knows is saved from `place` itself. */
export const addPlace = place =>
  findRoad(place.catalogId) ? addCatalogRoad(place.catalogId) : addDestination(place);
