import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getDeviceId} from '../../src/controller/controllerCode';
import {addDevice} from '../../src/redux/actions/deviceActions';
import {removeDevice} from '../../src/redux/actions/deviceListActions';
import {
  copyDevicePhoto,
  loadPhotoUri,
  pickDevicePhoto,
  removeDevicePhoto,
  retryPendingPhotos,
  selectHasPendingPhotos,
} from '../../src/redux/actions/photoActions';
import {signIn} from '../../src/redux/actions/sessionActions';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {selectInstallation} from '../../src/redux/reducers/installationReducer';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {startStore} from '../support/startStore';

const SAMPLES = SAMPLE_CONTROLLERS.slice(0, 2);
const [DEVICE_ID, OTHER_DEVICE_ID] = SAMPLES.map(({serial}) =>
  getDeviceId(serial),
);

let store;
let photoStore;

const takePhoto = () => store.dispatch(pickDevicePhoto(DEVICE_ID, 'camera'));

const getSharedPhotoUrl = () =>
  selectInstallation(store.getState(), DEVICE_ID)?.photoUrl ?? null;

/** Holds the next `put`. Resolves, once it is called, to a function that resumes it. */
const suspendNextPut = () =>
  new Promise((resolveCalled) => {
    const {put} = photoStore;
    photoStore.put = async (...parameters) => {
      photoStore.put = put;
      await new Promise(resolveCalled);
      return put(...parameters);
    };
  });

beforeEach(async () => {
  store = await startStore();
  photoStore = store.services.photoStore;
  for (const {serial, info} of SAMPLES) {
    await store.dispatch(addDevice(serial, info));
  }
  await store.dispatch(signIn(TEST_LOGINS.staff));
});

test('a stored photo is named in the shared record', async () => {
  await takePhoto();
  const {photoUri} = selectDeviceById(store.getState(), DEVICE_ID);
  expect(photoUri).toMatch(/^polelux-photo:/);
  expect(getSharedPhotoUrl()).toBe(photoUri);
});

test('cancelling the picker keeps the photo', async () => {
  await takePhoto();
  const expectedUri = photoStore.photos.get(DEVICE_ID);
  store.services.photoPicker.setOutcome('cancelled');
  expect(await takePhoto()).toEqual({errorCode: null});
  expect(photoStore.photos.get(DEVICE_ID)).toBe(expectedUri);
});

test.each(['permissionDenied', 'unavailable'])(
  'the picker error %s is returned',
  async (errorCode) => {
    store.services.photoPicker.setOutcome(errorCode);
    expect(await takePhoto()).toEqual({errorCode});
  },
);

test('a photo that the store refuses is displayable but not shared', async () => {
  photoStore.setFailing(true);
  await takePhoto();
  expect(await store.dispatch(loadPhotoUri(DEVICE_ID))).toMatch(/^data:image/);
  expect(getSharedPhotoUrl()).toBeNull();
});

test('a refused photo is stored by a retry after a restart', async () => {
  photoStore.setFailing(true);
  await takePhoto();
  photoStore.setFailing(false);
  store = await startStore(store.services);
  await store.dispatch(retryPendingPhotos());
  expect(photoStore.photos.has(DEVICE_ID)).toBe(true);
  expect(selectHasPendingPhotos(store.getState())).toBe(false);
});

test('a removal clears the store and the shared record', async () => {
  await takePhoto();
  await store.dispatch(removeDevicePhoto(DEVICE_ID));
  expect(photoStore.photos.size).toBe(0);
  expect(getSharedPhotoUrl()).toBeNull();
});

test('a refused removal hides the photo and is completed by a retry', async () => {
  await takePhoto();
  photoStore.setFailing(true);
  await store.dispatch(removeDevicePhoto(DEVICE_ID));
  expect(await store.dispatch(loadPhotoUri(DEVICE_ID))).toBeNull();
  photoStore.setFailing(false);
  await store.dispatch(retryPendingPhotos());
  expect(photoStore.photos.size).toBe(0);
});

test('a removal during a slow put wins', async () => {
  const suspension = suspendNextPut();
  const picking = takePhoto();
  const resumePut = await suspension;
  const removal = store.dispatch(removeDevicePhoto(DEVICE_ID));
  resumePut();
  await Promise.all([picking, removal]);
  expect(photoStore.photos.size).toBe(0);
  expect(selectDeviceById(store.getState(), DEVICE_ID).photoUri).toBeNull();
});

test('a device removed during a slow put leaves no photo', async () => {
  const suspension = suspendNextPut();
  const picking = takePhoto();
  const resumePut = await suspension;
  await store.dispatch(removeDevice(DEVICE_ID));
  resumePut();
  await picking;
  expect(photoStore.photos.size).toBe(0);
});

describe('copyDevicePhoto', () => {
  test('gives the target the same photo', async () => {
    await takePhoto();
    await store.dispatch(
      copyDevicePhoto({fromDeviceId: DEVICE_ID, toDeviceId: OTHER_DEVICE_ID}),
    );
    expect(photoStore.photos.get(OTHER_DEVICE_ID)).toMatch(/^data:image/);
    expect(new Set(photoStore.photos.values()).size).toBe(1);
  });

  test('keeps the photo of the target if the source has none', async () => {
    await takePhoto();
    await store.dispatch(
      copyDevicePhoto({fromDeviceId: OTHER_DEVICE_ID, toDeviceId: DEVICE_ID}),
    );
    expect(photoStore.photos.has(DEVICE_ID)).toBe(true);
  });
});

describe('removing the source of a pending copy', () => {
  beforeEach(async () => {
    await takePhoto();
    photoStore.setFailing(true);
    await store.dispatch(
      copyDevicePhoto({fromDeviceId: DEVICE_ID, toDeviceId: OTHER_DEVICE_ID}),
    );
    photoStore.setFailing(false);
    store = await startStore(store.services);
  });

  test('completes the copy first', async () => {
    await store.dispatch(removeDevice(DEVICE_ID));
    expect([...photoStore.photos.keys()]).toEqual([OTHER_DEVICE_ID]);
  });

  test('is refused while the copy fails', async () => {
    photoStore.put = () => Promise.reject(new Error('ENOSPC'));
    await store.dispatch(removeDevice(DEVICE_ID));
    expect(photoStore.photos.has(DEVICE_ID)).toBe(true);
    expect(selectDeviceById(store.getState(), DEVICE_ID)).not.toBeNull();
    expect(selectNotice(store.getState()).title).toBe('Not removed');
  });
});
