import {createFakeServices} from '../../dev/createFakeServices';
import {loadStoredData} from '../../src/redux/actions/startupActions';
import {createAppStore} from '../../src/redux/store';

/** Starts the store without screens. Pass the same `services` to restart. */
export const startStore = async (services = createFakeServices()) => {
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  return {...store, services};
};
