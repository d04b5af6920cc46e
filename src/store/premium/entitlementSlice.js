import {createSlice} from '@reduxjs/toolkit';

export const FREE_ENTITLEMENT = {premium: false, productId: null, expiresAt: null, source: 'store'};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    entitlementReceived(entitlement, {payload}) {
      Object.assign(entitlement, payload);
    },
  },
});

export const {entitlementReceived} = entitlementSlice.actions;

export const selectEntitlement = state => state.entitlement;
export const selectIsPremium = state => state.entitlement.premium;
