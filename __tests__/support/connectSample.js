import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getDeviceId} from '../../src/controller/controllerCode';
import {connectDevice} from '../../src/redux/actions/connectionActions';

/** Resolves to the result of `promise`, advancing the fake timers until it settles. */
export const advanceUntilSettled = async (promise, limitMs = 120000) => {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  for (let elapsedMs = 0; !isSettled; elapsedMs += 250) {
    if (elapsedMs >= limitMs) {
      throw new Error(`The promise did not settle in ${limitMs} ms`);
    }
    await jest.advanceTimersByTimeAsync(250);
  }
  return promise;
};

/** Connects `store` to a sample controller under fake timers. Returns its device id. */
export const connectSample = async (
  store,
  {serial, key} = SAMPLE_CONTROLLERS[0],
) => {
  await advanceUntilSettled(store.dispatch(connectDevice({serial, key})));
  return getDeviceId(serial);
};
