import {createSlice} from '@reduxjs/toolkit';
import {createUuid} from '../createUuid';

// The ID is the only credential for the server's records. As a slice of its own it has its own
// storage key, and so survives a corrupt profile.
export const deviceIdSlice = createSlice({
  name: 'deviceId',
  initialState: createUuid,
  reducers: {},
});

export const selectDeviceId = state => state.deviceId;
