import moment from 'moment';

import {summarizeLuminaires} from '../../reports/luminaire';
import {DEMO_SERIAL} from '../../simulator/demoDevice';
import {selectDeviceById, selectDevices} from '../reducers/deviceReducer';
import {selectUserId} from '../reducers/sessionReducer';
import {
  createDayLuminaire,
  createDeviceLuminaire,
  createPoleLuminaire,
} from './exportLuminaires';

const isRealDevice = ({serial}) => serial !== DEMO_SERIAL;

const loadWrittenConfigs = (storage, writes) =>
  storage.history.getConfigs(
    writes.filter(Boolean).map(({afterId}) => afterId),
  );

// Padding the digits puts "Mill Road 9" before "Mill Road 10".
const sortByName = (devices) =>
  devices
    .map((device) => ({
      device,
      sortKey: device.name
        .toLowerCase()
        .replace(/\d+/g, (digits) => digits.padStart(9, '0')),
    }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({device}) => device);

const loadDevicesReport = async (state, storage) => {
  const devices = sortByName(selectDevices(state).filter(isRealDevice));
  const deviceIds = devices.map(({id}) => id);
  const writes = await storage.history.getLastWrites(deviceIds);
  const configsById = await loadWrittenConfigs(storage, writes);
  const cachedConfigsById = await storage.configs.getMany(deviceIds);
  return {
    title: 'All devices',
    luminaires: devices.map((device, index) =>
      createDeviceLuminaire({
        device,
        write: writes[index],
        config: cachedConfigsById[device.id]?.config ?? null,
        configsById,
      }),
    ),
  };
};

const loadDayReport = async (state, storage, day) => {
  const start = moment(day);
  const dayEntries = await storage.history.listPeriod(
    start.valueOf(),
    start.clone().add(1, 'day').valueOf(),
  );
  const entriesByDeviceId = {};
  for (const entry of dayEntries.filter(isRealDevice)) {
    (entriesByDeviceId[entry.deviceId] ??= []).push(entry);
  }
  const entryLists = Object.values(entriesByDeviceId);
  const writes = entryLists.map(
    (entries) => entries.filter(({type}) => type === 'write').pop() ?? null,
  );
  const configsById = await loadWrittenConfigs(storage, writes);
  return {
    title: start.format('dddd, D MMMM YYYY'),
    luminaires: entryLists.map((entries, index) =>
      createDayLuminaire({
        device: selectDeviceById(state, entries[0].deviceId),
        entries,
        write: writes[index],
        configsById,
      }),
    ),
  };
};

const loadBatchReport = async (state, storage, batchId) => {
  const batch = await storage.batches
    .getAccountCollection(selectUserId(state))
    .get(batchId);
  const poles = batch?.poles.filter(isRealDevice) ?? [];
  const entriesById = await storage.history.getMany(
    poles.map(({historyEntryId}) => historyEntryId).filter(Boolean),
  );
  const writes = poles.map((pole) => entriesById[pole.historyEntryId] ?? null);
  const configsById = await loadWrittenConfigs(storage, writes);
  return {
    title: batch?.streetName ?? batch?.profileName ?? 'Street',
    luminaires: poles.map((pole, index) =>
      createPoleLuminaire({
        pole,
        device: selectDeviceById(state, pole.id),
        write: writes[index],
        configsById,
      }),
    ),
  };
};

const loadScope = (state, storage, {batchId, day}) => {
  if (batchId) {
    return loadBatchReport(state, storage, batchId);
  }
  return day
    ? loadDayReport(state, storage, day)
    : loadDevicesReport(state, storage);
};

/**
 * Collects a batch, a local `day` ('YYYY-MM-DD') or, with neither, all devices.
 * Resolves to `{title, fileName, luminaires, summary}`.
 */
export const loadReport =
  ({batchId, day}) =>
  async (dispatch, getState, {storage, clock}) => {
    const {title, luminaires} = await loadScope(getState(), storage, {
      batchId,
      day,
    });
    const today = moment(clock.now()).format('YYYY-MM-DD');
    return {
      title,
      fileName: `Polelux ${day ?? `${title} ${today}`}`,
      luminaires,
      summary: summarizeLuminaires(luminaires),
    };
  };
