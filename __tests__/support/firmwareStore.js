import {createFakeServices} from '../../dev/createFakeServices';
import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getDeviceId} from '../../src/controller/controllerCode';
import {connectDevice} from '../../src/redux/actions/connectionActions';
import {installRelease} from '../../src/redux/actions/firmwareInstallActions';
import {describeUpdate} from '../../src/redux/actions/firmwareText';
import {signIn} from '../../src/redux/actions/sessionActions';
import {selectUpdate} from '../../src/redux/reducers/firmwareReducer';
import {advanceUntilSettled} from './connectSample';
import {RELEASE, createFirmwareServer} from './firmwareServer';
import {startStore} from './startStore';

/** The sample with firmware 1.79. */
export const OLD_SAMPLE = SAMPLE_CONTROLLERS[2];
export const OLD_DEVICE_ID = getDeviceId(OLD_SAMPLE.serial);

/** A signed-in store on fake timers. Pass its `services` to restart the app. */
export const startFirmwareStore = async (existingServices) => {
  const server = createFirmwareServer();
  const services =
    existingServices ?? createFakeServices({downloads: server.downloads});
  services.firebase.setReleases([RELEASE]);
  const store = await startStore(services);
  const run = (thunk) => advanceUntilSettled(store.dispatch(thunk));
  await run(signIn(TEST_LOGINS.staff));

  const getUpdate = () => selectUpdate(store.getState(), OLD_DEVICE_ID);
  return {
    ...store,
    ...services,
    server,
    controller: services.controllers[2],
    run,
    getUpdate,
    getOutcome: () => describeUpdate(getUpdate()),
    connect: () => run(connectDevice(OLD_SAMPLE)),
    install: ({
      release = RELEASE,
      signal = new AbortController().signal,
    } = {}) => run(installRelease({deviceId: OLD_DEVICE_ID, release, signal})),
    /** Calls `listener` once, when the update reaches `step`. */
    onStep: (step, listener) => {
      const unsubscribe = store.subscribe(() => {
        if (getUpdate()?.step === step) {
          unsubscribe();
          listener();
        }
      });
    },
    listHistory: async () =>
      (
        await store.dispatch((dispatch, getState, {storage}) =>
          storage.history.list({deviceId: OLD_DEVICE_ID}),
        )
      ).entries,
  };
};
