import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  // `[{id, serial, signalLevel}]`, strongest first. `id` is the device id.
  controllers: [],
  errorCode: null,
};

const nearbySlice = createSlice({
  name: 'nearby',
  initialState,
  reducers: {
    nearbySearchStarted: () => initialState,
    nearbyControllersChanged: (state, {payload: controllers}) => ({
      controllers,
      errorCode: null,
    }),
    nearbySearchFailed: (state, {payload: errorCode}) => ({
      controllers: [],
      errorCode,
    }),
  },
});

export const {
  nearbySearchStarted,
  nearbyControllersChanged,
  nearbySearchFailed,
} = nearbySlice.actions;

export const selectNearbyControllers = (state) => state.nearby.controllers;

export const selectNearbyErrorCode = (state) => state.nearby.errorCode;

export default nearbySlice.reducer;
