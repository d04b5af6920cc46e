import {createSelector, createSlice} from '@reduxjs/toolkit';
import {getCountry, getTemperatureUnit, usesMetricSystem} from 'react-native-localize';
import {selectDeviceId} from './deviceIdSlice';

export const ALERT_THRESHOLD_RANGE = {min: 70, max: 95};

function createDefaultProfile() {
  // The United Kingdom reports the metric system, but its road signs are in miles.
  const usesMiles = !usesMetricSystem() || getCountry() === 'GB';
  return {
    isOnboarded: false,
    ridingStyle: 'touring',
    tempUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
    distanceUnit: usesMiles ? 'mi' : 'km',
    alertThreshold: 85,
    quietStart: '22:00',
    quietEnd: '07:00',
  };
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState: createDefaultProfile,
  reducers: {
    updateProfile(profile, {payload: changes}) {
      Object.assign(profile, changes);
    },
    completeOnboarding(profile) {
      profile.isOnboarded = true;
    },
  },
});

export const {updateProfile, completeOnboarding} = profileSlice.actions;

export const selectIsOnboarded = state => state.profile.isOnboarded;
export const selectRidingStyle = state => state.profile.ridingStyle;

export const selectProfile = createSelector(
  [state => state.profile, selectDeviceId],
  (profile, deviceId) => ({...profile, deviceId}),
);
