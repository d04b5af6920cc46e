import {createSlice, nanoid} from '@reduxjs/toolkit';

/** These report a loss and are raised only once, so they stay until the rider dismisses them. */
const PERSISTENT_CODES = [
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
      prepare: ({code, values = {}}) => ({
        payload: {id: nanoid(), code, values, isPersistent: PERSISTENT_CODES.includes(code)},
      }),
      reducer: (toasts, {payload: toast}) => [
        toast,
        ...toasts.filter(({code, isPersistent}) => isPersistent && code !== toast.code),
      ],
    },
    dismissToast: (toasts, {payload: id}) => toasts.filter(toast => toast.id !== id),
  },
});

export const {showToast, dismissToast} = toastsSlice.actions;

export const selectToast = state => state.toasts[0] ?? null;
