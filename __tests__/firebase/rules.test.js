import {randomUUID} from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';

import {HOST, PORTS, PROJECT_ID} from '../../dev/emulators/settings';
import {
  createDefaultConfig,
  createTimer,
} from '../../src/lighting/defaultConfig';

const [OWNER_ID, COLLEAGUE_ID, OPERATOR_ID, OTHER_OPERATOR_ID] = [
  0, 1, 2, 3,
].map(() => randomUUID());
const EARLIER = new Date('2026-01-01T00:00:00Z');
const STORED_AT = new Date('2026-02-01T00:00:00Z');
const LATER = new Date('2026-03-01T00:00:00Z');
const STAFF_CLAIMS = {role: 'staff', operatorId: OPERATOR_ID};

// The accounts without full claims have the owner's id, so only the claims differ.
const USERS = {
  guest: null,
  'account without claims': [OWNER_ID, {}],
  'account without operator': [OWNER_ID, {role: 'staff'}],
  'account without role': [OWNER_ID, {operatorId: OPERATOR_ID}],
  owner: [OWNER_ID, STAFF_CLAIMS],
  colleague: [COLLEAGUE_ID, STAFF_CLAIMS],
  'other operator': [
    randomUUID(),
    {role: 'staff', operatorId: OTHER_OPERATOR_ID},
  ],
  'owner moved to another operator': [
    OWNER_ID,
    {role: 'staff', operatorId: OTHER_OPERATOR_ID},
  ],
};

const config = createDefaultConfig();
const SHARED_FIELDS = {
  ownerId: OWNER_ID,
  operatorId: OPERATOR_ID,
  updatedAt: STORED_AT,
};
const DOCUMENTS = {
  profiles: {...SHARED_FIELDS, name: 'Street A', config, createdAt: EARLIER},
  installations: {
    ...SHARED_FIELDS,
    serial: 'PX-2641-00187',
    name: 'Main Street 1',
    lat: 52.5,
    lon: 13.4,
    locationUpdatedAt: EARLIER,
    photoUrl: 'polelux-photo://a/b.jpg',
  },
};

const INVALID_SHARED_FIELDS = {
  'another ownerId': {ownerId: COLLEAGUE_ID},
  'another operatorId': {operatorId: OTHER_OPERATOR_ID},
  'an unknown field': {note: 'text'},
  'a role': {role: 'staff'},
  'a numeric name': {name: 7},
  'a blank name': {name: '  '},
  'a numeric updatedAt': {updatedAt: LATER.getTime()},
};
const INVALID_FIELDS = {
  profiles: {
    'a name of 41 characters': {name: 'x'.repeat(41)},
    'a text createdAt': {createdAt: '2026-01-01'},
    'a text config': {config: '{}'},
    'an incomplete config': {config: {version: 1}},
    'an unknown config field': {config: {...config, deviceId: 'a'}},
    'an unknown output': {config: {...config, output: 'DMX'}},
    'DALI address 64': {config: {...config, daliAddress: 64}},
    'nine timers': {
      config: {...config, timers: Array(9).fill(createTimer('a'))},
    },
  },
  installations: {
    'a numeric serial': {serial: 187},
    'a malformed serial': {serial: 'px 187'},
    'a name of 201 characters': {name: 'x'.repeat(201)},
    'a text latitude': {lat: '52.5'},
    'latitude 91': {lat: 91},
    'latitude NaN': {lat: NaN},
    'longitude -181': {lon: -181},
    'a latitude without longitude': {lon: null},
    'a numeric locationUpdatedAt': {locationUpdatedAt: 1},
    'a numeric photoUrl': {photoUrl: 1},
    'a controller key': {key: '7K3M9QXD2HFT8WNB'},
  },
};

let environment;
const databases = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {host: HOST, port: PORTS.firestore},
  });
  for (const [name, user] of Object.entries(USERS)) {
    databases[name] = (
      user
        ? environment.authenticatedContext(...user)
        : environment.unauthenticatedContext()
    ).firestore();
  }
});

afterAll(() => environment.cleanup());

const seedDocument = (path, data) =>
  environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );

const isAllowed = (operation) =>
  operation.then(
    () => true,
    (error) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

describe.each(Object.keys(DOCUMENTS))('%s', (collectionName) => {
  const data = DOCUMENTS[collectionName];
  let storedPath;
  let newId;
  const getStored = (user = 'owner') => doc(databases[user], storedPath);
  const getMissing = (user = 'owner') =>
    doc(databases[user], collectionName, newId);

  beforeEach(() => {
    storedPath = `${collectionName}/${randomUUID()}`;
    newId = randomUUID();
    return seedDocument(storedPath, data);
  });

  const ALL_STAFF = [
    'owner',
    'colleague',
    'other operator',
    'owner moved to another operator',
  ];
  describe.each([
    ['get', ['owner', 'colleague'], (user) => getDoc(getStored(user))],
    [
      'get of a missing document',
      ALL_STAFF,
      (user) => getDoc(getMissing(user)),
    ],
    [
      "list of the owner's operator",
      ['owner', 'colleague'],
      (user) =>
        getDocs(
          query(
            collection(databases[user], collectionName),
            where('operatorId', '==', OPERATOR_ID),
          ),
        ),
    ],
    [
      'unfiltered list',
      [],
      (user) => getDocs(collection(databases[user], collectionName)),
    ],
    [
      "create in the owner's name",
      ['owner'],
      (user) => setDoc(getMissing(user), data),
    ],
    [
      'update',
      ['owner'],
      (user) => updateDoc(getStored(user), {name: 'New', updatedAt: LATER}),
    ],
    [
      'overwrite',
      ['owner'],
      (user) => setDoc(getStored(user), {...data, updatedAt: LATER}),
    ],
    ['delete', ['owner'], (user) => deleteDoc(getStored(user))],
    [
      'delete of a missing document',
      ALL_STAFF,
      (user) => deleteDoc(getMissing(user)),
    ],
  ])('%s', (operationName, allowedUsers, runOperation) => {
    test.each(
      Object.keys(USERS).map((user) => [user, allowedUsers.includes(user)]),
    )('by %s is allowed: %s', async (user, expected) => {
      expect(await isAllowed(runOperation(user))).toBe(expected);
    });
  });

  describe.each(
    Object.entries({
      ...INVALID_SHARED_FIELDS,
      ...INVALID_FIELDS[collectionName],
    }),
  )('with %s', (description, fields) => {
    test('create is denied', () =>
      assertFails(setDoc(getMissing(), {...data, ...fields})));

    test('update is denied', () =>
      assertFails(updateDoc(getStored(), {updatedAt: LATER, ...fields})));
  });

  test.each(Object.keys(data))('%s cannot be removed', (field) =>
    assertFails(updateDoc(getStored(), {[field]: deleteField()})),
  );

  test('a colleague cannot take ownership', () =>
    assertFails(
      updateDoc(getStored('colleague'), {
        ownerId: COLLEAGUE_ID,
        updatedAt: LATER,
      }),
    ));

  test('an owner cannot take a document to a new operator', () =>
    assertFails(
      updateDoc(getStored('owner moved to another operator'), {
        operatorId: OTHER_OPERATOR_ID,
        updatedAt: LATER,
      }),
    ));

  test('an earlier updatedAt is denied', () =>
    assertFails(updateDoc(getStored(), {name: 'Old', updatedAt: EARLIER})));

  test('the same write can be repeated', () =>
    assertSucceeds(setDoc(getStored(), data)));

  test('a name of 40 umlauts is allowed', () =>
    assertSucceeds(setDoc(getMissing(), {...data, name: 'ä'.repeat(40)})));

  test('a write from before a deletion cannot create the document', async () => {
    await seedDocument(`tombstones/${OWNER_ID}/${collectionName}/${newId}`, {
      deletedAt: LATER,
    });
    await assertFails(setDoc(getMissing(), data));
  });

  test('a write from after a deletion can create only an installation', async () => {
    await seedDocument(`tombstones/${OWNER_ID}/${collectionName}/${newId}`, {
      deletedAt: EARLIER,
    });
    expect(await isAllowed(setDoc(getMissing(), data))).toBe(
      collectionName === 'installations',
    );
  });

  test('the field that identifies the document cannot change', () =>
    assertFails(
      updateDoc(
        getStored(),
        collectionName === 'profiles'
          ? {createdAt: LATER}
          : {serial: 'PX-0000'},
      ),
    ));
});

test.each([
  [
    'no location and no photo',
    {lat: null, lon: null, locationUpdatedAt: null, photoUrl: null},
  ],
  ['latitude and longitude 0', {lat: 0, lon: 0}],
])('an installation may have %s', (description, fields) =>
  assertSucceeds(
    setDoc(doc(databases.owner, 'installations', randomUUID()), {
      ...DOCUMENTS.installations,
      ...fields,
    }),
  ),
);

describe('tombstones', () => {
  const getTombstone = (user, collectionName = 'profiles') =>
    doc(databases[user], 'tombstones', OWNER_ID, collectionName, randomUUID());

  test('staff write their own', () =>
    assertSucceeds(setDoc(getTombstone('owner'), {deletedAt: LATER})));

  test.each(['guest', 'account without claims', 'colleague'])(
    '%s can neither read nor write them',
    async (user) => {
      await assertFails(getDoc(getTombstone(user)));
      await assertFails(setDoc(getTombstone(user), {deletedAt: LATER}));
    },
  );

  test.each([{deletedAt: 1}, {deletedAt: LATER, role: 'staff'}])(
    '%j is denied',
    (fields) => assertFails(setDoc(getTombstone('owner'), fields)),
  );

  test('they exist only for the synced collections', () =>
    assertFails(setDoc(getTombstone('owner', 'notes'), {deletedAt: LATER})));

  test('they cannot be deleted', () =>
    assertFails(deleteDoc(getTombstone('owner'))));
});

describe.each(['firmwareReleases', 'roles', 'users'])(
  '%s',
  (collectionName) => {
    test.each(Object.keys(USERS))('is closed to %s', async (user) => {
      const reference = doc(databases[user], collectionName, OWNER_ID);
      await assertFails(getDoc(reference));
      await assertFails(setDoc(reference, STAFF_CLAIMS));
      await assertFails(deleteDoc(reference));
    });
  },
);
