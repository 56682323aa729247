import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {connectAdminSdk} from '../../../dev/emulators/connectAdminSdk';
import {createStaff} from '../../../functions/admin/staffAccounts';

// Tests share the emulators, so each one creates its own accounts and operator.

/** Connects the Admin SDK to the emulators for the calling test file. */
export const setUpAdminSdk = () => {
  const app = connectAdminSdk();
  afterAll(async () => {
    await getFirestore().terminate();
    await deleteApp(app);
  });
};

export const createEmail = () => `${randomUUID()}@example.test`;

export const createSerial = () =>
  `T-${randomUUID().slice(0, 18).toUpperCase()}`;

/** Resolves to `{userId, email, password, operatorId}`. */
export const createAccount = async (operatorId = randomUUID()) => {
  const account = {email: createEmail(), password: 'correct horse', operatorId};
  return {...account, userId: await createStaff(account)};
};

/** The operator's documents as the server holds them, each with its `id`. */
export const readServerDocuments = async (collectionName, {operatorId}) => {
  const {docs} = await getFirestore()
    .collection(collectionName)
    .where('operatorId', '==', operatorId)
    .get();
  return docs.map((document) => ({id: document.id, ...document.data()}));
};
