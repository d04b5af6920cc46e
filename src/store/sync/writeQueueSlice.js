// The queue lists the records that the server may lack, not their contents. A request is built
// from the current state when it is sent, so the latest edit wins, and a destination that is no
// longer saved becomes a DELETE.
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {
  destinationAdded,
  destinationDeleted,
  destinationUpdated,
} from '../destinations/destinationsSlice';
import {completeOnboarding, updateProfile} from '../profile/profileSlice';
import {pushTokenChanged} from '../push/registrationSlice';

/** The `recordId` of the device record. Every other `recordId` is a destination's ID. */
export const DEVICE_RECORD_ID = 'device';

function enqueueWrite(queue, recordId) {
  queue.lastRevision += 1;
  const write = {recordId, revision: queue.lastRevision};
  const otherWrites = queue.writes.filter(other => other.recordId !== recordId);
  // The server accepts destinations only for a registered device.
  queue.writes = recordId === DEVICE_RECORD_ID ? [write, ...otherWrites] : [...otherWrites, write];
}

const enqueueDeviceWrite = queue => enqueueWrite(queue, DEVICE_RECORD_ID);

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: {writes: [], lastRevision: 0},
  reducers: {
    deviceWriteQueued: enqueueDeviceWrite,
    destinationWritesQueued(queue, {payload: ids}) {
      ids.forEach(id => enqueueWrite(queue, id));
    },
    /** An edit made while the write was in flight has a newer revision, and stays queued. */
    writeSettled(queue, {payload: {revision}}) {
      queue.writes = queue.writes.filter(write => write.revision !== revision);
    },
    /** Moves the write to the end, so that one that always fails cannot block the rest. */
    writePostponed({writes}, {payload: {recordId}}) {
      const index = writes.findIndex(write => write.recordId === recordId);
      writes.push(...writes.splice(index, 1));
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(updateProfile, completeOnboarding, pushTokenChanged), enqueueDeviceWrite)
      .addMatcher(
        isAnyOf(destinationAdded, destinationUpdated, destinationDeleted),
        (queue, {payload: {id}}) => enqueueWrite(queue, id),
      ),
});

export const {deviceWriteQueued, destinationWritesQueued, writeSettled, writePostponed} =
  writeQueueSlice.actions;

export const selectNextWrite = state => state.writeQueue.writes[0];
export const selectLastRevision = state => state.writeQueue.lastRevision;
