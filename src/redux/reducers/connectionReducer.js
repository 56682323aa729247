import {createSlice} from '@reduxjs/toolkit';

import {selectDeviceById} from './deviceReducer';

const CLOCK_TOLERANCE_MS = 2 * 60 * 1000;

const initialState = {
  deviceId: null,
  // 'idle', 'connecting', 'connected', 'failed' or 'lost'
  phase: 'idle',
  step: null,
  errorCode: null,
  // Null while the controller's clock is unset.
  clockErrorMs: 0,
  isConfigSupported: true,
  isWriting: false,
  locationOffer: null,
  // The last `{level, cctK, fadeS}` requested in Live, or null on automatic.
  override: null,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStarted: (state, {payload: deviceId}) => ({
      ...initialState,
      deviceId,
      phase: 'connecting',
      step: 'searching',
    }),
    connectionProgressed: (state, {payload: step}) => {
      state.step = step;
    },
    snapshotReceived: (state, {payload}) => {
      state.clockErrorMs = payload.clockErrorMs;
      state.isConfigSupported = payload.isConfigSupported;
    },
    connectionOpened: (state) => {
      state.phase = 'connected';
    },
    connectionFailed: (state, {payload: errorCode}) => {
      state.phase = 'failed';
      state.errorCode = errorCode;
    },
    connectionLost: (state) => {
      state.phase = 'lost';
      state.locationOffer = null;
      state.override = null;
    },
    connectionClosed: () => initialState,
    clockSynced: (state) => {
      state.clockErrorMs = 0;
    },
    writeStarted: (state) => {
      state.isWriting = true;
    },
    writeEnded: (state) => {
      state.isWriting = false;
    },
    overrideChanged: (state, {payload: override}) => {
      state.override = override;
    },
    locationOfferChanged: (state, {payload: offer}) => {
      state.locationOffer = offer;
    },
  },
});

export const {
  connectionStarted,
  connectionProgressed,
  snapshotReceived,
  connectionOpened,
  connectionFailed,
  connectionLost,
  connectionClosed,
  clockSynced,
  writeStarted,
  writeEnded,
  overrideChanged,
  locationOfferChanged,
} = connectionSlice.actions;

export const selectConnection = (state) => state.connection;

export const selectConnectionPhase = (state, deviceId) =>
  state.connection.deviceId === deviceId ? state.connection.phase : 'idle';

export const selectIsConnected = (state, deviceId) =>
  selectConnectionPhase(state, deviceId) === 'connected';

export const selectConnectedDeviceId = (state) =>
  state.connection.phase === 'connected' ? state.connection.deviceId : null;

export const selectConnectedDevice = (state) =>
  selectDeviceById(state, selectConnectedDeviceId(state));

export const selectIsWriting = (state) => state.connection.isWriting;

/** True if the connected controller holds a config of a newer format version. */
export const selectNeedsAppUpdate = (state, deviceId) =>
  state.connection.deviceId === deviceId && !state.connection.isConfigSupported;

export const selectLocationOffer = (state, deviceId) =>
  selectIsConnected(state, deviceId) ? state.connection.locationOffer : null;

export const selectOverride = (state) => state.connection.override;

export const selectClockErrorMs = (state) => state.connection.clockErrorMs;

export const selectIsClockWrong = (state) => {
  const clockErrorMs = selectClockErrorMs(state);
  return clockErrorMs === null || Math.abs(clockErrorMs) > CLOCK_TOLERANCE_MS;
};

export default connectionSlice.reducer;
