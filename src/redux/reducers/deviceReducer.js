import {createSelector, createSlice} from '@reduxjs/toolkit';

export const MAX_DEVICE_NAME_LENGTH = 60;

const deviceSlice = createSlice({
  name: 'devices',
  initialState: {},
  reducers: {
    devicesLoaded: (state, {payload: devicesById}) => devicesById,
    deviceSaved: (state, {payload: device}) => {
      state[device.id] = device;
    },
    deviceRemoved: (state, {payload: deviceId}) => {
      delete state[deviceId];
    },
  },
});

export const {devicesLoaded, deviceSaved, deviceRemoved} = deviceSlice.actions;

/** Returns `{lat, lon}`, or null if the device has no location. */
export const getDeviceLocation = ({lat, lon}) =>
  lat === null ? null : {lat, lon};

/** A device is named after its serial until the user names it. */
export const hasCustomName = (device) => device.name !== device.serial;

export const selectDeviceById = (state, deviceId) =>
  state.devices[deviceId] ?? null;

/** All devices, the most recently connected first. */
export const selectDevices = createSelector(
  (state) => state.devices,
  (devicesById) =>
    Object.values(devicesById).sort(
      (a, b) => (b.lastConnectedAt ?? 0) - (a.lastConnectedAt ?? 0),
    ),
);

const selectSearchTexts = createSelector(selectDevices, (devices) =>
  devices.map(({name, serial}) => `${name} ${serial}`.toLowerCase()),
);

/** The devices whose name or serial contains every word of `query`. */
const selectMatchingDevices = createSelector(
  [selectDevices, selectSearchTexts, (state, query) => query],
  (devices, searchTexts, query) => {
    const words = query.trim().toLowerCase().split(/\s+/);
    return devices.filter((device, index) =>
      words.every((word) => searchTexts[index].includes(word)),
    );
  },
);

/** The devices that match `query`, as the sections of the device list. */
export const selectDeviceSections = createSelector(
  [
    (state, query) => selectMatchingDevices(state, query),
    (state, query, startOfToday) => startOfToday,
  ],
  (devices, startOfToday) => {
    const isNew = (device) => device.lastConnectedAt === null;
    const isToday = (device) => device.lastConnectedAt >= startOfToday;
    const isEarlier = (device) => !isNew(device) && !isToday(device);
    return [
      {key: 'new', title: 'Not connected yet', data: devices.filter(isNew)},
      {key: 'today', title: 'Today', data: devices.filter(isToday)},
      {key: 'earlier', title: 'Earlier', data: devices.filter(isEarlier)},
    ].filter((section) => section.data.length > 0);
  },
);

export default deviceSlice.reducer;
