import {createAction} from '@reduxjs/toolkit';
import {deviceWriteQueued} from '../sync/writeQueueSlice';

export const allDataDeleted = createAction('privacy/allDataDeleted');

function deleteFromServerThenPhone() {
  return async (dispatch, _getState, {api, tasks}) => {
    // A write in flight could otherwise arrive after the deletion and register the device again.
    await tasks.queueFlush;
    const isDeleted = await api.deleteDevice().then(
      () => true,
      () => false,
    );
    tasks.dataDeletion = null;
    if (!isDeleted) {
      // If only the response was lost, this restores the server's copy of what the phone keeps.
      dispatch(deviceWriteQueued());
      return 'failed';
    }
    dispatch(allDataDeleted());
    return 'deleted';
  };
}

/** The write queue is paused meanwhile. The thunk resolves to 'deleted' or 'failed'. */
export function deleteAllData() {
  return (dispatch, _getState, {tasks}) => {
    tasks.dataDeletion ??= dispatch(deleteFromServerThenPhone());
    return tasks.dataDeletion;
  };
}
