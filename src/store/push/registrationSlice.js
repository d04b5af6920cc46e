import {createSlice} from '@reduxjs/toolkit';

export const registrationSlice = createSlice({
  name: 'pushRegistration',
  initialState: {permission: 'undetermined', token: null},
  reducers: {
    pushPermissionChanged(registration, {payload: permission}) {
      registration.permission = permission;
    },
    pushTokenChanged(registration, {payload: token}) {
      registration.token = token;
    },
  },
});

export const {pushPermissionChanged, pushTokenChanged} = registrationSlice.actions;

/** @returns {'undetermined' | 'granted' | 'denied' | 'unavailable'} */
export const selectPushPermission = state => state.pushRegistration.permission;
export const selectPushToken = state => state.pushRegistration.token;
