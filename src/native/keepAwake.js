import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

// Android rejects both calls while there is no activity. No screen is visible
// then, and the job that made the call must continue.
const ignoreError = () => {};

/** The screen stays on while any tag is active. */
export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreError),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreError),
};
