import {getDeviceId} from '../../src/controller/controllerCode';
import {addDevice, updateDevice} from '../../src/redux/actions/deviceActions';
import {
  removeInstallationRecord,
  publishInstallation,
  refreshInstallation,
} from '../../src/redux/actions/installationActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {syncNow} from '../../src/redux/actions/syncActions';
import {
  deviceRemoved,
  selectDeviceById,
} from '../../src/redux/reducers/deviceReducer';
import {
  selectInstallation,
  selectIsPhotoOnAnotherPhone,
} from '../../src/redux/reducers/installationReducer';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {selectPendingCount} from '../../src/redux/reducers/syncReducer';
import {DEMO_INFO, DEMO_SERIAL} from '../../src/simulator/demoDevice';
import {
  createAccount,
  createSerial,
  readServerDocuments,
  setUpAdminSdk,
} from './support/accounts';
import {setUpPhones, startSignedInPhone} from './support/phone';

setUpAdminSdk();
setUpPhones();

const LOCATION = {lat: 52.52, lon: 13.405, locationUpdatedAt: 1767225600123};
const PHOTO_URL = 'polelux-photo://pole/1.jpg';
let account;
let serial;
let deviceId;
let phone;

const startPhoneWithDevice = async (user) => {
  const target = await startSignedInPhone(user);
  await target.dispatch(addDevice(serial, DEMO_INFO));
  return target;
};

const editDevice = async (target, changes) => {
  await target.dispatch(updateDevice(deviceId, changes));
  await target.dispatch(publishInstallation(deviceId));
  await target.sync();
};

const removeDevice = async (target, shouldDeleteSharedRecord) => {
  target.dispatch(deviceRemoved(deviceId));
  await target.dispatch(
    removeInstallationRecord({deviceId, shouldDeleteSharedRecord}),
  );
  await target.sync();
};

const reconnect = (target) => {
  target.network.setOnline(true);
  return target.dispatch(syncNow());
};

const readServerRecords = () => readServerDocuments('installations', account);

beforeEach(async () => {
  account = await createAccount();
  serial = createSerial();
  deviceId = getDeviceId(serial);
  phone = await startPhoneWithDevice(account);
  await editDevice(phone, {
    name: 'Main Street 1',
    ...LOCATION,
    photoUri: PHOTO_URL,
  });
});

test('the name, location and photo reach the server under the device id', async () => {
  const [record] = await readServerRecords();
  expect(record).toMatchObject({
    id: deviceId,
    serial,
    name: 'Main Street 1',
    lat: 52.52,
    lon: 13.405,
    photoUrl: PHOTO_URL,
    ownerId: account.userId,
  });
  expect(record.locationUpdatedAt.toMillis()).toBe(LOCATION.locationUpdatedAt);
});

test('removing the photo clears it on the server', async () => {
  await editDevice(phone, {photoUri: null});
  expect(await readServerRecords()).toMatchObject([{photoUrl: null}]);
});

test('an edit made offline survives a restart and goes out', async () => {
  phone.network.setOnline(false);
  await editDevice(phone, {lat: 0, lon: 0});
  phone = await phone.restart();
  await phone.sync();
  expect(await readServerRecords()).toMatchObject([{lat: 0, lon: 0}]);
});

test('an edit right after start-up adds to the stored pending write', async () => {
  phone.network.setOnline(false);
  await editDevice(phone, {photoUri: null});
  phone = await phone.restart({isOnline: false});
  await editDevice(phone, {name: 'Renamed'});
  await reconnect(phone);
  expect(await readServerRecords()).toMatchObject([
    {name: 'Renamed', photoUrl: null},
  ]);
});

test('publishing without a change queues nothing', async () => {
  phone.network.setOnline(false);
  await phone.dispatch(publishInstallation(deviceId));
  expect(phone.select(selectPendingCount)).toBe(0);
});

test('the demo device produces no request', async () => {
  const demoId = getDeviceId(DEMO_SERIAL);
  phone.proxy.requestUrls.length = 0;
  await phone.dispatch(
    addDevice(DEMO_SERIAL, {...DEMO_INFO, ...LOCATION, isDemo: true}),
  );
  await phone.dispatch(publishInstallation(demoId));
  await phone.dispatch(refreshInstallation(demoId));
  await phone.dispatch(
    removeInstallationRecord({
      deviceId: demoId,
      shouldDeleteSharedRecord: true,
    }),
  );
  expect(phone.select(selectPendingCount)).toBe(0);
  expect(phone.proxy.requestUrls).toEqual([]);
});

test("a guest's edit is not uploaded by the next account", async () => {
  await phone.dispatch(signOut());
  await editDevice(phone, {name: 'Guest name'});
  await phone.signIn(account);
  expect(await readServerRecords()).toMatchObject([{name: 'Main Street 1'}]);
});

test('records load for more devices than one query can name', async () => {
  const secondPhone = await startSignedInPhone(account);
  for (let index = 0; index < 60; index += 1) {
    await secondPhone.dispatch(addDevice(createSerial(), DEMO_INFO));
  }
  await secondPhone.dispatch(addDevice(serial, DEMO_INFO));
  await secondPhone.dispatch(syncNow());
  expect(secondPhone.select(selectInstallation, deviceId).name).toBe(
    'Main Street 1',
  );
});

describe("a colleague's phone", () => {
  let colleaguePhone;

  beforeEach(async () => {
    colleaguePhone = await startPhoneWithDevice(
      await createAccount(account.operatorId),
    );
  });

  test('gets the name and location, and knows that the photo is elsewhere', async () => {
    await colleaguePhone.dispatch(refreshInstallation(deviceId));
    expect(colleaguePhone.select(selectDeviceById, deviceId)).toMatchObject({
      name: 'Main Street 1',
      ...LOCATION,
      photoUri: null,
    });
    expect(colleaguePhone.select(selectIsPhotoOnAnotherPhone, deviceId)).toBe(
      true,
    );
  });

  test('keeps a name and location of its own', async () => {
    const ownValues = {name: 'My name', lat: 1, lon: 2};
    await colleaguePhone.dispatch(updateDevice(deviceId, ownValues));
    await colleaguePhone.dispatch(refreshInstallation(deviceId));
    expect(colleaguePhone.select(selectDeviceById, deviceId)).toMatchObject(
      ownValues,
    );
  });

  test('keeps a refused edit and shows a notice', async () => {
    await editDevice(colleaguePhone, {name: 'My name'});
    expect(colleaguePhone.select(selectNotice).description).toContain(
      'belongs to a colleague',
    );
    await colleaguePhone.dispatch(syncNow());
    expect(colleaguePhone.select(selectDeviceById, deviceId).name).toBe(
      'My name',
    );
    expect(colleaguePhone.select(selectInstallation, deviceId)).toMatchObject({
      isOwn: false,
      syncState: 'refused',
    });
    expect(await readServerRecords()).toMatchObject([{name: 'Main Street 1'}]);
  });

  test('cannot delete the shared record', async () => {
    await colleaguePhone.dispatch(refreshInstallation(deviceId));
    await removeDevice(colleaguePhone, true);
    expect(await readServerRecords()).toHaveLength(1);
  });
});

test("another operator's write is refused and reveals nothing", async () => {
  const otherPhone = await startPhoneWithDevice(await createAccount());
  await editDevice(otherPhone, {name: 'Their name'});
  await otherPhone.dispatch(syncNow());
  expect(otherPhone.select(selectInstallation, deviceId)).toMatchObject({
    name: 'Their name',
    lat: null,
    syncState: 'refused',
  });
  expect(await readServerRecords()).toMatchObject([{name: 'Main Street 1'}]);
});

describe('two phones of one owner', () => {
  let secondPhone;

  beforeEach(async () => {
    secondPhone = await startPhoneWithDevice(account);
    secondPhone.clock.setTime(Date.now() + 60000);
  });

  test('a rename keeps the location and photo that the other phone added', async () => {
    await editDevice(secondPhone, {name: 'Second'});
    await editDevice(secondPhone, {name: 'Third'});
    expect(await readServerRecords()).toMatchObject([
      {name: 'Third', lat: 52.52, photoUrl: PHOTO_URL},
    ]);
  });

  test('the later edit wins, also on the device of the other phone', async () => {
    phone.network.setOnline(false);
    await editDevice(phone, {name: 'Earlier'});
    await editDevice(secondPhone, {name: 'Later'});
    await reconnect(phone);
    expect(await readServerRecords()).toMatchObject([{name: 'Later'}]);
    expect(phone.select(selectDeviceById, deviceId).name).toBe('Later');
  });

  test('an edit from before a deletion does not recreate the record', async () => {
    await secondPhone.dispatch(refreshInstallation(deviceId));
    phone.network.setOnline(false);
    await editDevice(phone, {name: 'Earlier'});
    await removeDevice(secondPhone, true);
    await reconnect(phone);
    expect(await readServerRecords()).toEqual([]);
    expect(phone.select(selectInstallation, deviceId)).toBeNull();
  });

  test('an edit from after a deletion is not lost', async () => {
    await secondPhone.dispatch(refreshInstallation(deviceId));
    await removeDevice(phone, true);
    await editDevice(secondPhone, {name: 'Later'});
    expect(await readServerRecords()).toMatchObject([{name: 'Later'}]);
  });
});

describe('removing the device', () => {
  test('keeps the shared record by default, and sync does not bring the device back', async () => {
    await removeDevice(phone, false);
    await phone.dispatch(syncNow());
    expect(await readServerRecords()).toHaveLength(1);
    expect(phone.select(selectDeviceById, deviceId)).toBeNull();
    expect(phone.select(selectInstallation, deviceId)).toBeNull();
  });

  test('deletes the shared record on request, also after a restart', async () => {
    phone.network.setOnline(false);
    await removeDevice(phone, true);
    phone = await phone.restart();
    await phone.sync();
    expect(await readServerRecords()).toEqual([]);
  });

  test("as a guest also removes the signed-out account's copy", async () => {
    await phone.dispatch(signOut());
    await removeDevice(phone, false);
    expect((await phone.keyValueStorage.getAllKeys()).join()).not.toContain(
      'installation/',
    );
  });

  test.each([
    ['before', false],
    ['after', true],
  ])(
    'and adding it again %s the deletion is uploaded starts an empty record',
    async (description, isOnline) => {
      phone.network.setOnline(isOnline);
      await removeDevice(phone, true);
      await phone.dispatch(addDevice(serial, DEMO_INFO));
      await editDevice(phone, {name: 'New pole'});
      await reconnect(phone);
      expect(await readServerRecords()).toMatchObject([
        {name: 'New pole', lat: null, photoUrl: null},
      ]);
    },
  );
});
