/**
 * Shows the system prompt if the permission can still be requested. Resolves to
 * 'granted', 'denied', 'blocked' or 'unavailable'.
 */
export const requestPermission =
  (name) =>
  async (dispatch, getState, {permissions}) => {
    const status = await permissions.check(name);
    return status === 'denied' ? permissions.request(name) : status;
  };

export const checkPermission =
  (name) =>
  (dispatch, getState, {permissions}) =>
    permissions.check(name);

export const openAppSettings =
  () =>
  (dispatch, getState, {permissions}) =>
    permissions.openAppSettings();

export const openBluetoothSettings =
  () =>
  (dispatch, getState, {permissions}) =>
    permissions.openBluetoothSettings();
