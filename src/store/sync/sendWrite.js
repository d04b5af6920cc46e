import {selectDestination, selectDestinationIds} from '../destinations/destinationsSlice';
import {showToast} from '../toasts/toastsSlice';
import {buildDestinationBody, buildDeviceBody} from './requestBodies';
import {
  destinationWritesQueued,
  DEVICE_RECORD_ID,
  deviceWriteConfirmed,
  deviceWriteStarted,
  selectIsDeviceWriteUnconfirmed,
  writeSettled,
} from './writeQueueSlice';

function sendDevice() {
  return async (dispatch, getState, {api, services}) => {
    // The server answers 201 only once, and that may have been an earlier write's lost response.
    const mayBeNew = selectIsDeviceWriteUnconfirmed(getState());
    dispatch(deviceWriteStarted());
    const body = buildDeviceBody(getState(), services.configuration.platform);
    const {isNew} = await api.putDevice(body);
    if (isNew || mayBeNew) {
      dispatch(destinationWritesQueued(selectDestinationIds(getState())));
    }
    dispatch(deviceWriteConfirmed());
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
