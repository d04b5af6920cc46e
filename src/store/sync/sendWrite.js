import {shallowEqual} from 'react-redux';
import {selectDestination, selectDestinations} from '../destinations/destinationsSlice';
import {showToast} from '../toasts/toastsSlice';
import {buildDestinationBody, buildDeviceBody} from './requestBodies';
import {destinationWritesQueued, DEVICE_RECORD_ID, writeSettled} from './writeQueueSlice';

const buildBodiesById = destinations =>
  new Map(destinations.map(destination => [destination.id, buildDestinationBody(destination)]));

/** Lists the IDs that only one side has, or whose bodies differ. */
function listDifferingIds(localDestinations, serverDestinations) {
  const localBodies = buildBodiesById(localDestinations);
  const serverBodies = buildBodiesById(serverDestinations);
  const ids = new Set([...localBodies.keys(), ...serverBodies.keys()]);
  return [...ids].filter(id => !shallowEqual(localBodies.get(id), serverBodies.get(id)));
}

function sendDevice() {
  return async (dispatch, getState, {api, services}) => {
    const body = buildDeviceBody(getState(), services.configuration.platform);
    const {destinations} = await api.putDevice(body);
    // The server can differ with nothing queued: after a restore, an expiry or a delayed request.
    const ids = listDifferingIds(selectDestinations(getState()), destinations);
    dispatch(destinationWritesQueued(ids));
  };
}

function sendDestination(id) {
  return (_dispatch, getState, {api}) => {
    const destination = selectDestination(getState(), id);
    return destination
      ? api.putDestination(id, buildDestinationBody(destination))
      : api.deleteDestination(id);
  };
}

function buildRejectionToast(state, recordId) {
  if (recordId === DEVICE_RECORD_ID) {
    return {code: 'profileSyncRejected'};
  }
  const name = selectDestination(state, recordId)?.name;
  return name ? {code: 'syncRejected', values: {name}} : {code: 'deletionSyncRejected'};
}

/**
 * Sends one queued write. The thunk resolves to 'settled' once the write has left the queue,
 * accepted or rejected, and to 'retryable' or 'deviceUnknown' if it is still queued.
 */
export const sendWrite = write => async (dispatch, getState) => {
  const {recordId} = write;
  const sentState = getState();
  try {
    await dispatch(recordId === DEVICE_RECORD_ID ? sendDevice() : sendDestination(recordId));
  } catch (error) {
    if (error.isRetryable) {
      return 'retryable';
    }
    if (error.status === 404) {
      return 'deviceUnknown';
    }
    dispatch(showToast(buildRejectionToast(sentState, recordId)));
  }
  dispatch(writeSettled(write));
  return 'settled';
};
