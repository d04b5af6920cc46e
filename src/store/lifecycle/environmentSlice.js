import {createSlice} from '@reduxjs/toolkit';

export const environmentSlice = createSlice({
  name: 'environment',
  initialState: () => ({isOnline: true, nowMs: Date.now()}),
  reducers: {
    clockTicked(environment, {payload: nowMs}) {
      environment.nowMs = nowMs;
    },
    connectivityChanged(environment, {payload: isOnline}) {
      environment.isOnline = isOnline;
    },
  },
});

export const {clockTicked, connectivityChanged} = environmentSlice.actions;

export const selectIsOnline = state => state.environment.isOnline;
export const selectNowMs = state => state.environment.nowMs;
