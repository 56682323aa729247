import {createSlice} from '@reduxjs/toolkit';

import {draftRemoved} from './configReducer';
import {deviceRemoved} from './deviceReducer';

const removeFailure = (state, {payload: deviceId}) => {
  delete state[deviceId];
};

// The error code of each device's last write of edits, by device id.
const writeFailureSlice = createSlice({
  name: 'writeFailures',
  initialState: {},
  reducers: {
    writeFailed: (state, {payload: {deviceId, errorCode}}) => {
      state[deviceId] = errorCode;
    },
    writeFailureCleared: removeFailure,
  },
  extraReducers: (builder) => {
    builder.addCase(draftRemoved, removeFailure);
    builder.addCase(deviceRemoved, removeFailure);
  },
});

export const {writeFailed, writeFailureCleared} = writeFailureSlice.actions;

export const selectWriteErrorCode = (state, deviceId) =>
  state.writeFailures[deviceId] ?? null;

export default writeFailureSlice.reducer;
