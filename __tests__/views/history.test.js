import {fireEvent, screen} from '@testing-library/react-native';
import {SectionList} from 'react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {storeSampleDevices} from '../../dev/sampleDevices';
import {storeSampleHistory} from '../../dev/sampleHistory';
import {getDeviceId} from '../../src/controller/controllerCode';
import {editConfig} from '../../src/redux/actions/configActions';
import {
  connectDevice,
  disconnectDevice,
} from '../../src/redux/actions/connectionActions';
import {removeDevice} from '../../src/redux/actions/deviceListActions';
import {recordReplacement} from '../../src/redux/actions/historyActions';
import {selectDraft} from '../../src/redux/reducers/configReducer';
import {
  changeStartLevel,
  createTimedStore,
  writeStartLevel,
} from '../redux/historyFixtures';
import {
  advanceTime,
  createScreenServices,
  renderApp,
} from '../support/renderApp';
import {startStore} from '../support/startStore';
import {press} from '../support/userActions';

const [SAMPLE, OTHER_SAMPLE] = SAMPLE_CONTROLLERS;
const DEVICE_ID = getDeviceId(SAMPLE.serial);

// Writes a start level of 60 %, runs `prepare`, then opens History in a new app.
const openHistoryAfterWrite = async (prepare) => {
  const services = createScreenServices();
  const store = await createTimedStore(services);
  await store.run(connectDevice(SAMPLE));
  await writeStartLevel(store, SAMPLE, 60);
  await prepare?.(store);
  await store.run(disconnectDevice());
  await renderApp(services);
  await press('History');
  return services;
};

const readDraftLevel = async (services) =>
  selectDraft((await startStore(services)).getState(), DEVICE_ID).config.start
    .level;

const storeEdit = (store) =>
  store.run(editConfig(DEVICE_ID, changeStartLevel(SAMPLE.config, 5)));

const restoreEarlierSettings = async () => {
  await press(/Settings edited/);
  await press('Restore');
  await press('Settings before this write');
};

test('a fresh install has an empty history', async () => {
  await renderApp();
  await press('History');
  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('an entry shows who wrote, the result and the changes', async () => {
  await openHistoryAfterWrite();
  await press(/Settings edited/);
  expect(screen.getByText('Guest')).toBeOnTheScreen();
  expect(screen.getByText('Read back and matched.')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Start, Brightness: from 100 % to 60 %'),
  ).toBeOnTheScreen();
});

test('restoring opens the earlier settings as edits in Config', async () => {
  const services = await openHistoryAfterWrite();
  await restoreEarlierSettings();
  expect(screen.getByRole('tab', {name: 'Config'})).toBeSelected();
  expect(await readDraftLevel(services)).toBe(100);
});

test('restoring replaces unwritten edits only after a confirmation', async () => {
  const services = await openHistoryAfterWrite(storeEdit);
  await restoreEarlierSettings();
  expect(await readDraftLevel(services)).toBe(5);
  await press('Replace edits');
  expect(await readDraftLevel(services)).toBe(100);
});

test('a removed device’s entry explains why it cannot be restored', async () => {
  await openHistoryAfterWrite((store) => store.run(removeDevice(DEVICE_ID)));
  await press(/Settings edited/);
  expect(screen.getByText(/This device was removed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Restore'})).toBeDisabled();
});

test('a replacement leads to the old controller’s history', async () => {
  await openHistoryAfterWrite(async (store) => {
    await store.run(connectDevice(OTHER_SAMPLE));
    await store.run(
      recordReplacement({
        oldDeviceId: DEVICE_ID,
        newDeviceId: getDeviceId(OTHER_SAMPLE.serial),
      }),
    );
  });
  await press(/Replaced/);
  await press(/^Old controller’s history/);
  expect(
    screen.getByRole('button', {name: /^Settings edited/}),
  ).toBeOnTheScreen();
});

test('the end of the list loads older entries', async () => {
  const services = createScreenServices();
  await storeSampleDevices(services, 3);
  await storeSampleHistory(services, 260);
  await renderApp(services);
  await press('History');
  const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);
  const countRows = () =>
    getList().props.sections.flatMap(({data}) => data).length;
  expect(countRows()).toBe(60);
  fireEvent(getList(), 'endReached');
  await advanceTime(100);
  expect(countRows()).toBe(260);
});

test('a failed read can be retried', async () => {
  const {keyValueStorage} = await renderApp();
  jest
    .spyOn(keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));
  await press('History');
  await press('Try again');
  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});
