import {createSlice} from '@reduxjs/toolkit';

/** `banner` is a push received in the foreground; `target` is the day that the navigator opens. */
export const messagesSlice = createSlice({
  name: 'pushMessages',
  initialState: {banner: null, target: null},
  reducers: {
    showPushBanner(messages, {payload: banner}) {
      messages.banner = banner;
    },
    dismissPushBanner(messages) {
      messages.banner = null;
    },
    setPushTarget(messages, {payload: target}) {
      messages.target = target;
    },
    clearPushTarget(messages) {
      messages.target = null;
    },
  },
});

export const {showPushBanner, dismissPushBanner, setPushTarget, clearPushTarget} =
  messagesSlice.actions;

export const selectPushBanner = state => state.pushMessages.banner;
export const selectPushTarget = state => state.pushMessages.target;
