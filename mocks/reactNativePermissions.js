// react-native-permissions. `statuses` holds what a check returns (default
// 'denied') and `answers` what a prompt returns (default 'granted').
const statuses = new Map();
const answers = new Map();
let isPromptOpen = false;

const createConstants = (platform) =>
  new Proxy({}, {get: (target, name) => `${platform}.permission.${name}`});

const mapPermissions = (permissions, getStatus) =>
  Object.fromEntries(
    permissions.map((permission) => [permission, getStatus(permission)]),
  );

const requestMultiple = jest.fn(async (permissions) => {
  // Android cancels a concurrent request, which the library reads as blocked.
  if (isPromptOpen) {
    return mapPermissions(permissions, () => 'blocked');
  }
  isPromptOpen = true;
  await new Promise((resolve) => setTimeout(resolve, 0));
  isPromptOpen = false;
  return mapPermissions(
    permissions,
    (permission) => answers.get(permission) ?? 'granted',
  );
});

module.exports = {
  statuses,
  answers,
  resetPermissions: () => {
    statuses.clear();
    answers.clear();
    requestMultiple.mockClear();
  },
  PERMISSIONS: {
    ANDROID: createConstants('android'),
    IOS: createConstants('ios'),
  },
  checkMultiple: async (permissions) =>
    mapPermissions(
      permissions,
      (permission) => statuses.get(permission) ?? 'denied',
    ),
  requestMultiple,
  openSettings: jest.fn(async () => {}),
};
