// Android rejects both calls while the app has no activity; that counts as denied.
export const checkPermission =
  (name) =>
  (dispatch, getState, {permissions}) =>
    permissions.check(name).catch(() => 'denied');

/**
 * Shows the system prompt if the permission can still be requested. Resolves to
 * 'granted', 'denied', 'blocked' or 'unavailable'.
 */
export const requestPermission =
  (name) =>
  async (dispatch, getState, {permissions}) => {
    const status = await dispatch(checkPermission(name));
    return status === 'denied'
      ? permissions.request(name).catch(() => 'denied')
      : status;
  };

export const openAppSettings =
  () =>
  (dispatch, getState, {permissions}) =>
    permissions.openAppSettings();

export const openBluetoothSettings =
  () =>
  (dispatch, getState, {permissions}) =>
    permissions.openBluetoothSettings();
