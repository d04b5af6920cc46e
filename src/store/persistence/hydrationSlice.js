import {createSlice} from '@reduxjs/toolkit';
import {REMEMBER_REHYDRATED} from 'redux-remember';

export const hydrationSlice = createSlice({
  name: 'hydration',
  initialState: {status: 'loading', areSlicesLoaded: false},
  reducers: {
    hydrationFailed(hydration) {
      hydration.status = 'failed';
    },
    retryHydration(hydration) {
      if (hydration.status === 'failed') {
        hydration.status = 'loading';
      }
    },
    hydrationCompleted(hydration) {
      hydration.status = 'ready';
    },
  },
  extraReducers: builder =>
    builder.addCase(REMEMBER_REHYDRATED, hydration => {
      hydration.areSlicesLoaded = true;
    }),
});

export const {hydrationFailed, retryHydration, hydrationCompleted} = hydrationSlice.actions;

/** @returns {'loading' | 'ready' | 'failed'} */
export const selectHydrationStatus = state => state.hydration.status;
export const selectIsHydrated = state => state.hydration.status === 'ready';
export const selectAreSlicesLoaded = state => state.hydration.areSlicesLoaded;
