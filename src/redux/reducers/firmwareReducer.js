import {createSelector, createSlice} from '@reduxjs/toolkit';

import {compareFirmwareVersions} from '../../lighting/firmwareVersion';
import {deviceRemoved} from './deviceReducer';
import {selectIsOnline} from './syncReducer';

export const MIN_BATTERY_PCT = 30;

const initialState = {
  isLoaded: false,
  // Of all device kinds, newest first.
  releases: [],
  // Null until a list has been fetched on this phone.
  listedAt: null,
  isListing: false,
  listErrorCode: null,
  // By sha256: `{phase: 'downloading' | 'stored' | 'failed', percent, errorCode}`.
  downloads: {},
  // `{levelPct}` once read; `levelPct` is null if the phone reports no level.
  battery: null,
  // By device id: `{phase, fromVersion, toVersion, step, progress, errorCode,
  // areSettingsKept}`. docs/firmware.md lists the phases.
  updates: {},
};

const firmwareSlice = createSlice({
  name: 'firmware',
  initialState,
  reducers: {
    firmwareDataLoaded: (state, {payload}) => {
      state.isLoaded = true;
      if (state.listedAt === null) {
        Object.assign(state, payload.releaseList);
      }
      for (const sha256 of payload.storedHashes) {
        state.downloads[sha256] ??= {phase: 'stored'};
      }
      for (const [deviceId, update] of Object.entries(payload.pendingUpdates)) {
        const {fromVersion, toVersion} = update;
        state.updates[deviceId] ??= {phase: 'pending', fromVersion, toVersion};
      }
    },
    listingStarted: (state) => {
      state.isListing = true;
      state.listErrorCode = null;
    },
    releasesListed: (state, {payload: releaseList}) => {
      Object.assign(state, releaseList, {isListing: false});
    },
    listingFailed: (state, {payload: errorCode}) => {
      state.isListing = false;
      state.listErrorCode = errorCode;
    },
    downloadChanged: (state, {payload: {sha256, ...download}}) => {
      state.downloads[sha256] = download;
    },
    downloadRemoved: (state, {payload: sha256}) => {
      delete state.downloads[sha256];
    },
    batteryRead: (state, {payload: levelPct}) => {
      if (state.battery?.levelPct !== levelPct) {
        state.battery = {levelPct};
      }
    },
    updateReplaced: (state, {payload: {deviceId, ...update}}) => {
      state.updates[deviceId] = update;
    },
    updateProgressed: (state, {payload: {deviceId, step, progress = null}}) => {
      if (deviceId in state.updates) {
        Object.assign(state.updates[deviceId], {step, progress});
      }
    },
    updateCleared: (state, {payload: deviceId}) => {
      delete state.updates[deviceId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(deviceRemoved, (state, {payload: deviceId}) => {
      delete state.updates[deviceId];
    });
  },
});

export const {
  firmwareDataLoaded,
  listingStarted,
  releasesListed,
  listingFailed,
  downloadChanged,
  downloadRemoved,
  batteryRead,
  updateReplaced,
  updateProgressed,
  updateCleared,
} = firmwareSlice.actions;

export const selectIsFirmwareDataLoaded = (state) => state.firmware.isLoaded;

export const selectReleases = (state) => state.firmware.releases;

export const selectListedAt = (state) => state.firmware.listedAt;

export const selectIsListing = (state) => state.firmware.isListing;

export const selectListErrorCode = (state) => state.firmware.listErrorCode;

export const selectDownloads = (state) => state.firmware.downloads;

export const selectIsDownloaded = (state, release) =>
  selectDownloads(state)[release.sha256]?.phase === 'stored';

export const selectBattery = (state) => state.firmware.battery;

/** An unknown level does not pass. */
export const isBatterySufficient = (levelPct) =>
  levelPct !== null && levelPct >= MIN_BATTERY_PCT;

/** The device's running or last update, or null. */
export const selectUpdate = (state, deviceId) =>
  state.firmware.updates[deviceId] ?? null;

export const selectUpdatePhase = (state, deviceId) =>
  selectUpdate(state, deviceId)?.phase ?? null;

/** As selectUpdate, but null for an outcome that the device's version outdates. */
export const selectCurrentUpdate = (state, device) => {
  const update = selectUpdate(state, device.id);
  const expectedVersion = {
    installed: update?.toVersion,
    failed: update?.fromVersion,
    cancelled: update?.fromVersion,
  }[update?.phase];
  return expectedVersion === undefined ||
    compareFirmwareVersions(expectedVersion, device.firmware) === 0
    ? update
    : null;
};

/**
 * The release to offer for `device`, or null if it is up to date. While the
 * server is out of reach, a downloaded release goes before a newer one.
 */
export const selectAvailableRelease = (state, device) => {
  const releases = selectReleases(state).filter(
    ({kinds, version}) =>
      kinds.includes(device.kind) &&
      compareFirmwareVersions(version, device.firmware) > 0,
  );
  const isReachable =
    selectIsOnline(state) && selectListErrorCode(state) === null;
  const downloadedRelease = isReachable
    ? null
    : releases.find((release) => selectIsDownloaded(state, release));
  return downloadedRelease ?? releases[0] ?? null;
};

/** The releases that are the newest for at least one device kind. */
export const selectLatestReleases = createSelector(selectReleases, (releases) =>
  releases.filter((release) =>
    release.kinds.some(
      (kind) => releases.find(({kinds}) => kinds.includes(kind)) === release,
    ),
  ),
);

export default firmwareSlice.reducer;
