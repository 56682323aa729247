import {execFile} from 'node:child_process';
import {randomInt, randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {getFirestore} from 'firebase-admin/firestore';

import {ADMIN_ENVIRONMENT, PROJECT_ID} from '../../dev/emulators/settings';
import {
  buildFirmwareImage,
  buildFirmwareRelease,
} from '../../dev/firmwareImage';
import {
  publishRelease,
  withdrawRelease,
} from '../../functions/admin/firmwareReleases';
import {reassignDocuments} from '../../functions/admin/reassignDocuments';
import {
  createStaff,
  disableStaff,
  enableStaff,
  findUser,
  setStaffClaims,
} from '../../functions/admin/staffAccounts';
import functionsPackage from '../../functions/package.json';
import {listReleases} from '../../functions/releases';
import rootPackage from '../../package.json';
import {
  createAccount,
  createEmail,
  readServerDocuments,
  setUpAdminSdk,
} from '../firebase/support/accounts';

setUpAdminSdk();

const runCli = (command, ...args) =>
  promisify(execFile)(
    process.execPath,
    [
      require.resolve('../../functions/admin/cli'),
      command,
      '--project',
      PROJECT_ID,
      ...args,
    ],
    {env: {...process.env, ...ADMIN_ENVIRONMENT}},
  );

test('the deployed dependencies are the versions that the tests run', () => {
  expect(rootPackage.devDependencies).toMatchObject(
    functionsPackage.dependencies,
  );
});

describe('accounts', () => {
  test('create-staff sets the claims and prints a password link', async () => {
    const email = createEmail();
    const {stdout} = await runCli(
      'create-staff',
      '--email',
      email,
      '--operator',
      ' City-North ',
    );
    expect(stdout).toContain('mode=resetPassword');
    expect((await findUser(email)).customClaims).toEqual({
      role: 'staff',
      operatorId: 'city-north',
    });
  });

  test('an existing email is not made staff by creating it again', async () => {
    const {email, operatorId} = await createAccount();
    await expect(createStaff({email, operatorId: 'other'})).rejects.toThrow(
      'already in use',
    );
    expect((await findUser(email)).customClaims.operatorId).toBe(operatorId);
  });

  test('an invalid operator creates no account', async () => {
    const email = createEmail();
    await expect(createStaff({email, operatorId: 'a/b'})).rejects.toThrow(
      'operatorId "a/b"',
    );
    await expect(findUser(email)).rejects.toThrow('No account has the email');
  });

  test('claims can be changed', async () => {
    const {email} = await createAccount();
    await setStaffClaims({email, operatorId: 'city-south'});
    expect((await findUser(email)).customClaims.operatorId).toBe('city-south');
  });

  test('remove-claims removes the role', async () => {
    const {email} = await createAccount();
    await runCli('remove-claims', '--email', email);
    expect((await findUser(email)).customClaims?.role).toBeUndefined();
  });

  test('an account can be disabled and enabled again', async () => {
    const {email} = await createAccount();
    await runCli('disable-staff', '--email', email);
    expect((await findUser(email)).disabled).toBe(true);
    await enableStaff(email);
    expect((await findUser(email)).disabled).toBe(false);
  });
});

describe('reassigning documents', () => {
  let leaver;
  let colleague;

  beforeEach(async () => {
    leaver = await createAccount();
    colleague = await createAccount(leaver.operatorId);
  });

  const seedDocuments = (collectionName, {userId, operatorId}, count) => {
    const batch = getFirestore().batch();
    for (let index = 0; index < count; index += 1) {
      batch.create(getFirestore().collection(collectionName).doc(), {
        ownerId: userId,
        operatorId,
      });
    }
    return batch.commit();
  };

  const reassignTo = ({email}) =>
    reassignDocuments({fromEmail: leaver.email, toEmail: email});

  test('moves both collections, beyond one batch', async () => {
    await seedDocuments('profiles', leaver, 2);
    await seedDocuments('installations', leaver, 501);
    const {stdout} = await runCli(
      'reassign-documents',
      '--from',
      leaver.email,
      '--to',
      colleague.email,
    );
    expect(stdout).toContain('profiles 2, installations 501');
    const documents = await readServerDocuments('installations', leaver);
    expect(new Set(documents.map(({ownerId}) => ownerId))).toEqual(
      new Set([colleague.userId]),
    );
  });

  test("leaves a third user's documents alone", async () => {
    await seedDocuments('profiles', {...leaver, userId: randomUUID()}, 1);
    expect((await reassignTo(colleague)).profileCount).toBe(0);
  });

  test('gives nothing to staff of another operator', async () => {
    await seedDocuments('profiles', leaver, 1);
    expect((await reassignTo(await createAccount())).profileCount).toBe(0);
  });

  test('refuses a disabled recipient', async () => {
    await disableStaff(colleague.email);
    await expect(reassignTo(colleague)).rejects.toThrow(
      'not an enabled staff account',
    );
  });

  test('refuses the same account', async () => {
    await expect(reassignTo(leaver)).rejects.toThrow('the same account');
  });
});

describe('firmware releases', () => {
  // Older than any controller, so that no concurrent test is offered it.
  const version = `0.${randomInt(10, 256)}`;
  const image = buildFirmwareImage({
    version,
    bodySize: 1000,
    hasProtectedTlv: true,
  });
  const release = buildFirmwareRelease({version, image, kinds: ['sensor']});
  const validArguments = {
    bytes: image,
    fileUrl: release.fileUrl,
    kinds: ['sensor'],
  };

  describe('after publish-firmware', () => {
    beforeAll(async () => {
      const directory = await mkdtemp(path.join(tmpdir(), 'polelux-'));
      const file = path.join(directory, 'image.bin');
      await writeFile(file, image);
      await runCli(
        'publish-firmware',
        '--file',
        file,
        '--url',
        release.fileUrl,
        '--kinds',
        'sensor',
      );
      await rm(directory, {recursive: true});
    });

    afterAll(() => withdrawRelease(version));

    test('the release has the version, size and sha256 of the file', async () => {
      expect(await listReleases('sensor')).toContainEqual(release);
    });

    test('other kinds do not get it', async () => {
      expect(await listReleases('luminaire')).not.toContainEqual(release);
    });

    test('the same version cannot be published again', async () => {
      await expect(publishRelease(validArguments)).rejects.toThrow(
        'already published for sensor',
      );
    });
  });

  test('a withdrawn release is no longer listed', async () => {
    await publishRelease(validArguments);
    await withdrawRelease(version);
    expect(await listReleases('sensor')).not.toContainEqual(release);
  });

  test.each([
    ['not an MCUboot image', {bytes: new Uint8Array(100)}],
    ['truncated', {bytes: image.subarray(0, -1)}],
    ['must be an HTTPS URL', {fileUrl: 'http://firmware.example.test/a.bin'}],
    ['must be one or more of', {kinds: ['lamp']}],
  ])('publishing fails with "%s"', async (message, changes) => {
    await expect(
      publishRelease({...validArguments, ...changes}),
    ).rejects.toThrow(message);
  });
});

test.each([
  ['an unknown command', 'help', 'Usage:'],
  ['a missing option', 'disable-staff', 'disable-staff requires --email'],
])('%s exits with an explanation', async (description, command, message) => {
  await expect(runCli(command)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
