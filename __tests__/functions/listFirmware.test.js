import {createHash} from 'node:crypto';

import {createEmulatorBackend} from '../../dev/createEmulatorBackend';
import {HOST, PORTS, PROJECT_ID} from '../../dev/emulators/settings';
import {TEST_LOGINS} from '../../dev/testLogins';
import {DEVICE_KINDS} from '../../functions/releases';
import {KIND_LABELS} from '../../src/lighting/infoSchema';

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
    body: JSON.stringify(body),
  });
  return response.json();
};

/** Calls the function without the app, which refuses accounts that are not staff. */
const callListFirmware = async (login, data) => {
  const account =
    login &&
    (await postJson(
      `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo-key`,
      {...login, returnSecureToken: true},
    ));
  return postJson(
    `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/listFirmware`,
    {data},
    account && {Authorization: `Bearer ${account.idToken}`},
  );
};

test('a guest is refused', async () => {
  const {error} = await callListFirmware(null, {kind: 'luminaire'});
  expect(error.status).toBe('UNAUTHENTICATED');
});

test('an account without the staff role is refused', async () => {
  const {error} = await callListFirmware(TEST_LOGINS.noRole, {
    kind: 'luminaire',
  });
  expect(error.status).toBe('PERMISSION_DENIED');
});

test.each([null, {}, {kind: 'lamp'}, {kind: 7}, {kind: ['sensor']}])(
  'the argument %j is refused',
  async (data) => {
    const {error} = await callListFirmware(TEST_LOGINS.staff, data);
    expect(error).toEqual({
      status: 'INVALID_ARGUMENT',
      message: 'kind must be one of luminaire, retrofitKit, sensor',
    });
  },
);

test('the server knows the same kinds as the app', () => {
  expect(DEVICE_KINDS).toEqual(Object.keys(KIND_LABELS));
});

describe("through the app's backend", () => {
  const backend = createEmulatorBackend();

  beforeAll(() => backend.authentication.signIn(TEST_LOGINS.staff));

  // Other tests publish temporary releases with major version 0.
  const listSeededReleases = async (kind) =>
    (await backend.listFirmware(kind)).filter(
      ({version}) => !version.startsWith('0.'),
    );

  test.each(DEVICE_KINDS)(
    'staff get the releases for %s, newest first',
    async (kind) => {
      const releases = await listSeededReleases(kind);
      expect(releases.map(({version}) => version)).toEqual(['1.83', '1.82']);
    },
  );

  test('a seeded release describes the file at its URL', async () => {
    const [release] = await listSeededReleases('luminaire');
    const bytes = Buffer.from(
      await (await fetch(release.fileUrl)).arrayBuffer(),
    );
    expect(release).toMatchObject({
      sizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });

  test('a function error rejects with a code', async () => {
    await expect(backend.listFirmware('lamp')).rejects.toMatchObject({
      code: 'refused',
    });
  });
});
