import {addListener} from '@reduxjs/toolkit';
import {selectIsOnboarded} from '../profile/profileSlice';
import {sendWrite} from './sendWrite';
import {
  deviceWriteQueued,
  selectLastRevision,
  selectNextWrite,
  writePostponed,
  writeSettled,
} from './writeQueueSlice';

const canSendWrite = (state, tasks) =>
  tasks.isSyncStarted &&
  tasks.dataDeletion === null &&
  selectIsOnboarded(state) &&
  selectNextWrite(state) !== undefined;

/** Sends one write at a time, until the queue is empty or a write has to be retried later. */
function sendQueuedWrites() {
  return async (dispatch, getState, {tasks}) => {
    // Registering once is the limit: a rejected device record would otherwise loop forever.
    let canRegister = true;
    while (canSendWrite(getState(), tasks)) {
      const write = selectNextWrite(getState());
      const outcome = await dispatch(sendWrite(write));
      if (outcome === 'deviceUnknown' && canRegister) {
        canRegister = false;
        dispatch(deviceWriteQueued());
      } else if (outcome === 'deviceUnknown') {
        // The next accepted device write queues whatever the server lacks.
        dispatch(writeSettled(write));
      } else if (outcome === 'retryable') {
        dispatch(writePostponed(write));
        break;
      }
    }
    tasks.queueFlush = null;
  };
}

/** Starts sending the queued writes, unless they are being sent already. */
export function flushWriteQueue() {
  return (dispatch, getState, {tasks}) => {
    if (canSendWrite(getState(), tasks)) {
      tasks.queueFlush ??= dispatch(sendQueuedWrites());
    }
  };
}

/** Flushes after the running flush, whose request may still fail on the previous connection. */
export function retryWriteQueue() {
  return async (dispatch, _getState, {tasks}) => {
    await tasks.queueFlush;
    dispatch(flushWriteQueue());
  };
}

/** Flushes the queue whenever a write is added. The thunk returns the stop function. */
export function startSync() {
  return (dispatch, _getState, {tasks}) => {
    tasks.isSyncStarted = true;
    const removeListener = dispatch(
      addListener({
        predicate: (_action, state, previousState) =>
          selectLastRevision(state) > selectLastRevision(previousState),
        effect: () => dispatch(flushWriteQueue()),
      }),
    );
    return () => {
      tasks.isSyncStarted = false;
      removeListener();
    };
  };
}
