import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getDeviceId} from '../../src/controller/controllerCode';
import {editConfig} from '../../src/redux/actions/configActions';
import {disconnectDevice} from '../../src/redux/actions/connectionActions';
import {
  acceptLocationOffer,
  connectWithLocationCheck,
  setDeviceLocation,
} from '../../src/redux/actions/locationActions';
import {selectDraft} from '../../src/redux/reducers/configReducer';
import {selectLocationOffer} from '../../src/redux/reducers/connectionReducer';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {advanceUntilSettled} from '../support/connectSample';
import {startStore} from '../support/startStore';

const [{serial, key, config}] = SAMPLE_CONTROLLERS;
const DEVICE_ID = getDeviceId(serial);
const PHONE_LOCATION = {lat: 52.52, lon: 13.405};
const LOCATION_6_KM_AWAY = {lat: 52.574, lon: 13.405};

let store;
let controller;

const connect = async () => {
  await advanceUntilSettled(
    store.dispatch(connectWithLocationCheck({serial, key})),
  );
  await jest.advanceTimersByTimeAsync(0);
};
const getOffer = () => selectLocationOffer(store.getState(), DEVICE_ID);
const getDevice = () => selectDeviceById(store.getState(), DEVICE_ID);

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore();
  [controller] = store.services.controllers;
});
afterEach(() => jest.clearAllTimers());

test('a device without a location is offered one', async () => {
  await connect();

  expect(getOffer()).toMatchObject({reason: 'missing', fix: PHONE_LOCATION});
});

test('a device within 5 km gets no offer', async () => {
  await controller.controls.setLocation({lat: 52.55, lon: 13.405});

  await connect();

  expect(getOffer()).toBeNull();
});

test('a distance that a poor fix could explain gets no offer', async () => {
  await controller.controls.setLocation(LOCATION_6_KM_AWAY);
  store.services.position.setFix({...PHONE_LOCATION, accuracyM: 3000});

  await connect();

  expect(getOffer()).toBeNull();
});

test('a denied location permission skips the check silently', async () => {
  store.services.permissions.setStatus('location', 'blocked');

  await connect();

  expect([getOffer(), selectNotice(store.getState())]).toEqual([null, null]);
});

test('a late fix makes the offer after the device has opened', async () => {
  store.services.position.setDelay(5000);
  await connect();
  expect(getOffer()).toBeNull();

  await jest.advanceTimersByTimeAsync(5000);

  expect(getOffer()).toMatchObject({reason: 'missing'});
});

test('accepting the offer writes the location and not the edits', async () => {
  await connect();
  const editedConfig = {...config, start: {...config.start, level: 10}};
  await store.dispatch(editConfig(DEVICE_ID, editedConfig));

  await advanceUntilSettled(store.dispatch(acceptLocationOffer()));

  expect(controller.getState()).toMatchObject({
    location: PHONE_LOCATION,
    config,
  });
  expect(selectDraft(store.getState(), DEVICE_ID).config).toEqual(editedConfig);
});

test("the controller's location replaces the phone's record", async () => {
  await controller.controls.setLocation(PHONE_LOCATION);
  await connect();
  await controller.controls.setLocation(LOCATION_6_KM_AWAY);

  await connect();

  expect(getDevice()).toMatchObject({
    ...LOCATION_6_KM_AWAY,
    isLocationUnwritten: false,
  });
});

test('a location edited out of range stays an unwritten edit on connect', async () => {
  await controller.controls.setLocation(LOCATION_6_KM_AWAY);
  await connect();
  await store.dispatch(disconnectDevice());
  await store.dispatch(setDeviceLocation(DEVICE_ID, PHONE_LOCATION));

  await connect();

  expect(getDevice()).toMatchObject({
    ...PHONE_LOCATION,
    isLocationUnwritten: true,
  });
});
