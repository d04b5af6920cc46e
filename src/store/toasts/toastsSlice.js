import {createSlice, nanoid} from '@reduxjs/toolkit';

/** These report a loss and are raised only once, so they reappear after the toast that hid them. */
const RETAINED_CODES = [
  'deletionSyncRejected',
  'premiumLapsed',
  'profileSyncRejected',
  'storageReadFailed',
  'storageWriteFailed',
  'syncRejected',
];

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [],
  reducers: {
    showToast: {
      prepare: ({code, values = {}}) => ({payload: {id: nanoid(), code, values}}),
      reducer: (toasts, {payload: toast}) => [
        toast,
        ...toasts.filter(({code}) => code !== toast.code && RETAINED_CODES.includes(code)),
      ],
    },
    dismissToast: (toasts, {payload: id}) => toasts.filter(toast => toast.id !== id),
  },
});

export const {showToast, dismissToast} = toastsSlice.actions;

export const selectToast = state => state.toasts[0] ?? null;
