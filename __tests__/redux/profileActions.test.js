import {createFakeServices} from '../../dev/createFakeServices';
import {TEST_LOGINS} from '../../dev/testLogins';
import {createDefaultConfig} from '../../src/lighting/defaultConfig';
import {
  copyProfile,
  deleteProfile,
  renameProfile,
  saveProfile,
} from '../../src/redux/actions/profileActions';
import {signIn, signOut} from '../../src/redux/actions/sessionActions';
import {syncNow} from '../../src/redux/actions/syncActions';
import {
  selectProfileById,
  selectProfiles,
} from '../../src/redux/reducers/profileReducer';
import {createAppStore} from '../../src/redux/store';

const config = createDefaultConfig();
let services;
let store;

const signInAndSync = async (login) => {
  await store.dispatch(signIn(login));
  await store.dispatch(syncNow());
};

const saveNamedProfile = (name) => store.dispatch(saveProfile({name, config}));

const listNames = () => selectProfiles(store.getState()).map(({name}) => name);

beforeEach(async () => {
  services = createFakeServices();
  store = createAppStore(services);
  await signInAndSync(TEST_LOGINS.staff);
});

test('profiles are listed by trimmed name', async () => {
  for (const name of [' Park ', 'avenue', 'Ärztehaus']) {
    await saveNamedProfile(name);
  }
  expect(listNames()).toEqual(['Ärztehaus', 'avenue', 'Park']);
});

test('numbers in names are listed in numeric order', async () => {
  for (const name of ['Zone 13', 'Zone 5']) {
    await saveNamedProfile(name);
  }
  expect(listNames()).toEqual(['Zone 5', 'Zone 13']);
});

test.each([
  ['', 'Enter a name'],
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
])('the name "%s" is refused', async (name, error) => {
  expect(await saveNamedProfile(name)).toEqual({profileId: null, error});
  expect(listNames()).toEqual([]);
});

test('a rename to a blank name is refused', async () => {
  const {profileId} = await saveNamedProfile('Street A');
  expect((await store.dispatch(renameProfile(profileId, ' '))).error).toBe(
    'Enter a name',
  );
});

test('an invalid config is refused', async () => {
  const result = await store.dispatch(
    saveProfile({name: 'Street A', config: {...config, daliAddress: 64}}),
  );
  expect(result.error).toBe('Correct the errors in Config first');
});

test('a guest cannot save a profile', async () => {
  await store.dispatch(signOut());
  expect((await saveNamedProfile('Street A')).error).toBe(
    'Sign in to save profiles',
  );
});

test('a save that cannot be stored is reported and undone', async () => {
  services.keyValueStorage.setFailing(true);
  expect((await saveNamedProfile('Street A')).error).toBe(
    'Could not be stored on this phone',
  );
  expect(listNames()).toEqual([]);
});

test('a deleted profile cannot be renamed', async () => {
  const {profileId} = await saveNamedProfile('Street A');
  await store.dispatch(deleteProfile(profileId));
  expect(
    (await store.dispatch(renameProfile(profileId, 'Street B'))).error,
  ).toBe('This profile has been deleted');
});

test("a copy's name is shortened between characters", async () => {
  const {profileId} = await saveNamedProfile(`${'x'.repeat(32)}💡 north`);
  await store.dispatch(copyProfile(profileId));
  expect(listNames()).toContain(`${'x'.repeat(32)} (copy)`);
});

describe("a colleague's profile", () => {
  let profileId;

  beforeEach(async () => {
    ({profileId} = await saveNamedProfile('Street A'));
    await store.dispatch(syncNow());
    await signInAndSync(TEST_LOGINS.colleague);
  });

  test.each([
    ['renamed', () => renameProfile(profileId, 'Street B')],
    ['deleted', () => deleteProfile(profileId)],
  ])('cannot be %s', async (description, createAction) => {
    expect((await store.dispatch(createAction())).error).toBe(
      'Only its owner can change this profile',
    );
    expect(listNames()).toEqual(['Street A']);
  });

  test("can be copied, and the copy is the user's own", async () => {
    const copy = await store.dispatch(copyProfile(profileId));
    expect(selectProfileById(store.getState(), copy.profileId)).toMatchObject({
      name: 'Street A (copy)',
      config,
      isOwn: true,
    });
  });
});
