import {createSlice} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import {connectionClosed, connectionStarted} from './connectionReducer';

// Its own slice, so that a poll renders only the components that show status.
const statusSlice = createSlice({
  name: 'status',
  initialState: null,
  reducers: {
    statusReceived: (state, {payload: status}) =>
      isEqual(state, status) ? state : status,
  },
  extraReducers: (builder) => {
    builder.addCase(connectionStarted, () => null);
    builder.addCase(connectionClosed, () => null);
  },
});

export const {statusReceived} = statusSlice.actions;

export const selectStatus = (state) => state.status;

export default statusSlice.reducer;
