import {getFirestore, Timestamp} from 'firebase-admin/firestore';

import {reassignDocuments} from '../../functions/admin/reassignDocuments';
import {setStaffClaims} from '../../functions/admin/staffAccounts';
import {REQUEST_TIMEOUT_MS} from '../../src/firebase/request';
import {
  deleteProfile,
  renameProfile,
  saveProfile,
} from '../../src/redux/actions/profileActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {syncNow} from '../../src/redux/actions/syncActions';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {selectProfiles} from '../../src/redux/reducers/profileReducer';
import {selectUserId} from '../../src/redux/reducers/sessionReducer';
import {
  selectHasSyncFailed,
  selectInvalidPaths,
  selectPendingCount,
  selectRefusedCount,
} from '../../src/redux/reducers/syncReducer';
import {createDemoConfig} from '../../src/simulator/demoDevice';
import {
  createAccount,
  readServerDocuments,
  setUpAdminSdk,
} from './support/accounts';
import {ANY_REQUEST, QUERY_REQUEST, WRITE_REQUEST} from './support/faultProxy';
import {setUpPhones, startSignedInPhone, waitUntil} from './support/phone';

setUpAdminSdk();
setUpPhones();

const config = createDemoConfig();
let account;
let phone;

beforeEach(async () => {
  account = await createAccount();
  phone = await startSignedInPhone(account);
});

const saveNamedProfile = async (name) =>
  (await phone.dispatch(saveProfile({name, config}))).profileId;

const saveSyncedProfile = async (name) => {
  const profileId = await saveNamedProfile(name);
  await phone.sync();
  return profileId;
};

const listNames = (target = phone) =>
  target.select(selectProfiles).map(({name}) => name);

const readServerNames = async () =>
  (await readServerDocuments('profiles', account)).map(({name}) => name).sort();

const reconnect = (target = phone) => {
  target.network.setOnline(true);
  return waitUntil(() => target.select(selectPendingCount) === 0);
};

describe('sharing', () => {
  test('a saved profile reaches the server with its owner and timestamps', async () => {
    const id = await saveSyncedProfile('Street A');
    expect(await readServerDocuments('profiles', account)).toEqual([
      {
        id,
        name: 'Street A',
        config,
        ownerId: account.userId,
        operatorId: account.operatorId,
        createdAt: expect.any(Timestamp),
        updatedAt: expect.any(Timestamp),
      },
    ]);
  });

  test('a colleague sees it', async () => {
    await saveSyncedProfile('Street A');
    const colleaguePhone = await startSignedInPhone(
      await createAccount(account.operatorId),
    );
    expect(colleaguePhone.select(selectProfiles)).toMatchObject([
      {name: 'Street A', config, isOwn: false, syncState: 'synced'},
    ]);
  });

  test("another operator's staff do not see it", async () => {
    await saveSyncedProfile('Street A');
    expect(listNames(await startSignedInPhone(await createAccount()))).toEqual(
      [],
    );
  });

  test('a sync without changes writes no record', async () => {
    await saveSyncedProfile('Street A');
    phone.keyValueStorage.writtenKeys.length = 0;
    await phone.dispatch(syncNow());
    expect(phone.keyValueStorage.writtenKeys).toEqual(['session/current']);
  });
});

describe('offline', () => {
  test('a creation, a rename and a deletion go out on reconnect', async () => {
    const renamedId = await saveSyncedProfile('Old name');
    const deletedId = await saveSyncedProfile('Deleted');
    phone.network.setOnline(false);
    await saveNamedProfile('Created');
    await phone.dispatch(renameProfile(renamedId, 'New name'));
    await phone.dispatch(deleteProfile(deletedId));
    expect(phone.select(selectPendingCount)).toBe(3);
    await reconnect();
    expect(await readServerNames()).toEqual(['Created', 'New name']);
  });

  test('a profile created and deleted offline never reaches the server', async () => {
    phone.network.setOnline(false);
    await phone.dispatch(deleteProfile(await saveNamedProfile('Street A')));
    await reconnect();
    expect(await readServerNames()).toEqual([]);
  });

  test('pending writes survive a restart', async () => {
    const deletedId = await saveSyncedProfile('Deleted');
    phone.network.setOnline(false);
    await saveNamedProfile('Created');
    await phone.dispatch(deleteProfile(deletedId));
    phone = await phone.restart({isOnline: false});
    expect(listNames()).toEqual(['Created']);
    await reconnect();
    expect(await readServerNames()).toEqual(['Created']);
  });
});

describe('an unreachable or slow server', () => {
  test('local profiles stay while the server is unreachable', async () => {
    await saveSyncedProfile('Street A');
    phone.proxy.dropRequests(QUERY_REQUEST);
    await phone.sync();
    expect(phone.select(selectHasSyncFailed)).toBe(true);
    expect(listNames()).toEqual(['Street A']);
  });

  test('a write is retried without the user once the server is back', async () => {
    phone.proxy.dropRequests(ANY_REQUEST);
    await saveSyncedProfile('Street A');
    phone.proxy.clearFault();
    await waitUntil(() => phone.select(selectPendingCount) === 0);
    expect(await readServerNames()).toEqual(['Street A']);
  });

  test('a server error leaves the write pending, not refused', async () => {
    phone.proxy.replyWith(WRITE_REQUEST, 503, {error: {status: 'UNAVAILABLE'}});
    await saveSyncedProfile('Street A');
    expect(phone.select(selectProfiles)).toMatchObject([
      {syncState: 'pending'},
    ]);
  });

  test('a lost reply creates no duplicate', async () => {
    phone.proxy.dropReplies(WRITE_REQUEST);
    await saveSyncedProfile('Street A');
    phone = await phone.restart();
    await phone.sync();
    expect(await readServerNames()).toEqual(['Street A']);
    expect(phone.select(selectProfiles)).toMatchObject([{syncState: 'synced'}]);
  });

  test('a rename during an upload is not lost', async () => {
    const stall = phone.proxy.stallReply(WRITE_REQUEST);
    const profileId = await saveNamedProfile('Old name');
    await stall.waitUntilStalled();
    await phone.dispatch(renameProfile(profileId, 'New name'));
    await stall.release();
    await phone.sync();
    expect(await readServerNames()).toEqual(['New name']);
  });

  test('a download that started before a deletion does not recreate the profile', async () => {
    const profileId = await saveSyncedProfile('Street A');
    const stall = phone.proxy.stallReply(QUERY_REQUEST);
    const pass = phone.sync();
    await stall.waitUntilStalled();
    await phone.dispatch(deleteProfile(profileId));
    await stall.release();
    await pass;
    expect(listNames()).toEqual([]);
  });

  describe('a creation that arrives after its timeout', () => {
    let stall;
    let profileId;

    beforeEach(async () => {
      stall = phone.proxy.stallRequest(WRITE_REQUEST);
      profileId = await saveNamedProfile('Old name');
      await stall.waitUntilStalled();
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    });

    test('does not undo a later rename', async () => {
      await phone.dispatch(renameProfile(profileId, 'New name'));
      await phone.sync();
      await stall.release();
      expect(await readServerNames()).toEqual(['New name']);
    });

    test('does not undo a later deletion', async () => {
      await phone.dispatch(deleteProfile(profileId));
      await phone.sync();
      await stall.release();
      expect(await readServerNames()).toEqual([]);
    });
  });
});

describe('two phones of one owner', () => {
  let profileId;
  let secondPhone;

  beforeEach(async () => {
    profileId = await saveSyncedProfile('Street A');
    secondPhone = await startSignedInPhone(account);
    secondPhone.clock.setTime(Date.now() + 60000);
  });

  const syncInOrder = async (phones) => {
    for (const target of [...phones, ...phones]) {
      target.network.setOnline(true);
      await target.sync();
    }
  };

  const expectNamesEverywhere = async (names) =>
    expect([
      listNames(),
      listNames(secondPhone),
      await readServerNames(),
    ]).toEqual([names, names, names]);

  describe.each([
    ['first', () => [phone, secondPhone]],
    ['second', () => [secondPhone, phone]],
  ])('when the %s phone reconnects first', (description, getPhones) => {
    beforeEach(() =>
      getPhones().forEach(({network}) => network.setOnline(false)),
    );

    test('the later rename wins', async () => {
      await phone.dispatch(renameProfile(profileId, 'Earlier'));
      await secondPhone.dispatch(renameProfile(profileId, 'Later'));
      await syncInOrder(getPhones());
      await expectNamesEverywhere(['Later']);
    });

    test('a later rename does not recreate a deleted profile', async () => {
      await phone.dispatch(deleteProfile(profileId));
      await secondPhone.dispatch(renameProfile(profileId, 'Later'));
      await syncInOrder(getPhones());
      await expectNamesEverywhere([]);
    });
  });

  test('a deletion reaches the other phone', async () => {
    await phone.dispatch(deleteProfile(profileId));
    await syncInOrder([phone, secondPhone]);
    await expectNamesEverywhere([]);
  });

  test('a phone whose clock is behind can still rename', async () => {
    await secondPhone.dispatch(renameProfile(profileId, 'Clock ahead'));
    await syncInOrder([secondPhone, phone]);
    await phone.dispatch(renameProfile(profileId, 'Clock behind'));
    await syncInOrder([phone, secondPhone]);
    await expectNamesEverywhere(['Clock behind']);
  });

  test('a write that loses a race is not reported as refused', async () => {
    const stall = phone.proxy.stallRequest(WRITE_REQUEST);
    await phone.dispatch(renameProfile(profileId, 'Earlier'));
    await stall.waitUntilStalled();
    await secondPhone.dispatch(renameProfile(profileId, 'Later'));
    await secondPhone.sync();
    await stall.release();
    await phone.sync();
    await expectNamesEverywhere(['Later']);
    expect(phone.select(selectNotice)).toBeNull();
  });

  test('repeating a creation whose reply was lost does not recreate the profile', async () => {
    phone.proxy.dropReplies(WRITE_REQUEST);
    const lostReplyId = await saveSyncedProfile('Street B');
    phone.network.setOnline(false);
    await secondPhone.sync();
    await secondPhone.dispatch(deleteProfile(lostReplyId));
    phone.proxy.clearFault();
    await syncInOrder([secondPhone, phone]);
    await expectNamesEverywhere(['Street A']);
  });
});

describe('a switch of account', () => {
  beforeEach(async () => {
    await saveSyncedProfile('Synced');
    phone.network.setOnline(false);
    await saveNamedProfile('Pending');
    await phone.dispatch(signOut());
    phone.network.setOnline(true);
  });

  test("a guest sees none of the previous account's data", () => {
    expect([listNames(), phone.select(selectPendingCount)]).toEqual([[], 0]);
  });

  test('the next account neither sees nor uploads the pending write', async () => {
    await phone.signIn(await createAccount(account.operatorId));
    expect([listNames(), await readServerNames()]).toEqual([
      ['Synced'],
      ['Synced'],
    ]);
  });

  test('the pending write goes out when its account returns', async () => {
    await phone.signIn(await createAccount());
    await phone.signIn(account);
    expect(await readServerNames()).toEqual(['Pending', 'Synced']);
  });

  test.each([
    ['an upload', WRITE_REQUEST],
    ['a download', QUERY_REQUEST],
  ])(
    'the late reply to %s does not reach the next account',
    async (description, pattern) => {
      const stall = phone.proxy.stallReply(pattern);
      const firstSignIn = phone.signIn(account);
      await stall.waitUntilStalled();
      const stranger = await createAccount();
      const secondSignIn = phone.signIn(stranger);
      await waitUntil(() => phone.select(selectUserId) === stranger.userId);
      await stall.release();
      await Promise.all([firstSignIn, secondSignIn]);
      expect(listNames()).toEqual([]);
      expect(phone.keyValueStorage.writtenKeys.join()).not.toContain(
        stranger.userId,
      );
    },
  );
});

describe('a refused write', () => {
  let colleague;

  beforeEach(async () => {
    const profileId = await saveSyncedProfile('Old name');
    colleague = await createAccount(account.operatorId);
    await reassignDocuments({
      fromEmail: account.email,
      toEmail: colleague.email,
    });
    await phone.dispatch(renameProfile(profileId, 'New name'));
    await phone.sync();
  });

  test('keeps the edit across a restart', async () => {
    phone = await phone.restart();
    await phone.sync();
    expect(phone.select(selectProfiles)).toMatchObject([
      {name: 'New name', syncState: 'refused', isOwn: false},
    ]);
    expect(await readServerNames()).toEqual(['Old name']);
  });

  test('shows a notice and counts as refused, not pending', () => {
    expect(phone.select(selectNotice).title).toBe('Change not shared');
    expect([
      phone.select(selectRefusedCount),
      phone.select(selectPendingCount),
    ]).toEqual([1, 0]);
  });

  test('is not retried by later passes', async () => {
    phone.proxy.requestUrls.length = 0;
    await phone.sync();
    expect(phone.proxy.countRequests(/:commit|:batchGet/)).toBe(0);
  });

  test('goes out once the profile is assigned back', async () => {
    await reassignDocuments({
      fromEmail: colleague.email,
      toEmail: account.email,
    });
    await phone.sync();
    expect(await readServerNames()).toEqual(['New name']);
  });
});

test('a manual sync retries a refused write', async () => {
  phone.proxy.replyWith(WRITE_REQUEST, 403, {
    error: {status: 'PERMISSION_DENIED'},
  });
  await saveSyncedProfile('Street A');
  expect(phone.select(selectRefusedCount)).toBe(1);
  phone.proxy.clearFault();
  await phone.dispatch(syncNow());
  expect(await readServerNames()).toEqual(['Street A']);
});

test("staff who change operator do not upload the previous operator's profile to the new one", async () => {
  const {operatorId} = await createAccount();
  await saveSyncedProfile('Synced');
  phone.network.setOnline(false);
  await saveNamedProfile('Pending');
  await setStaffClaims({email: account.email, operatorId});
  await reconnect();
  await phone.sync();
  expect(await readServerDocuments('profiles', {operatorId})).toEqual([]);
  expect(phone.select(selectProfiles)).toMatchObject([
    {name: 'Pending', syncState: 'refused'},
  ]);
});

test("an edit to the previous operator's profile is refused once", async () => {
  const profileId = await saveSyncedProfile('Old name');
  await setStaffClaims({
    email: account.email,
    operatorId: (await createAccount()).operatorId,
  });
  await phone.dispatch(renameProfile(profileId, 'New name'));
  await phone.sync();
  phone.proxy.requestUrls.length = 0;
  await phone.sync();
  expect(phone.select(selectRefusedCount)).toBe(1);
  expect(phone.proxy.countRequests(/:commit|:batchGet/)).toBe(0);
});

describe('an invalid server document', () => {
  let invalidPath;

  beforeEach(async () => {
    await saveSyncedProfile('Valid');
    invalidPath = `profiles/${await saveSyncedProfile('Invalid')}`;
    await getFirestore().doc(invalidPath).update({'config.start.level': 900});
  });

  test('is skipped and reported while the others load', async () => {
    const secondPhone = await startSignedInPhone(account);
    expect(listNames(secondPhone)).toEqual(['Valid']);
    expect(secondPhone.select(selectInvalidPaths)).toEqual([invalidPath]);
    expect(secondPhone.select(selectNotice).title).toBe(
      'A shared record was skipped',
    );
  });

  test('does not remove the valid local copy', async () => {
    await phone.sync();
    expect(listNames()).toEqual(['Invalid', 'Valid']);
  });
});
