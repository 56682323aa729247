import {createSlice} from '@reduxjs/toolkit';

// Unlike a notice, an alert stays until the user dismisses it, so that a later
// "Saved to device" cannot hide a loss of data.
const storageAlertSlice = createSlice({
  name: 'storageAlert',
  initialState: null,
  reducers: {
    /** Payload: `{title, message}`. */
    storageAlertRaised: (state, {payload}) => payload,
    storageAlertDismissed: () => null,
  },
});

export const {storageAlertRaised, storageAlertDismissed} =
  storageAlertSlice.actions;

export const selectStorageAlert = (state) => state.storageAlert;

export default storageAlertSlice.reducer;
