import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import {keepAwake} from '../../src/native/keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s', (functionName, libraryFunction) => {
  test('passes the tag', async () => {
    await keepAwake[functionName]('firmware');
    expect(libraryFunction).toHaveBeenLastCalledWith('firmware');
  });

  test('resolves when Android has no activity', async () => {
    libraryFunction.mockRejectedValueOnce(new Error('MissingActivity'));
    await expect(keepAwake[functionName]('firmware')).resolves.toBeUndefined();
  });
});
