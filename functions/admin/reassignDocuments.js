import {getFirestore} from 'firebase-admin/firestore';
import {hasStaffClaims} from '../staffClaims.js';
import {findUser} from './staffAccounts.js';

const BATCH_SIZE = 500;

const reassignCollection = async (collectionName, previousOwnerId, owner) => {
  const firestore = getFirestore();
  const query = firestore
    .collection(collectionName)
    .where('ownerId', '==', previousOwnerId)
    .where('operatorId', '==', owner.customClaims.operatorId)
    .select()
    .limit(BATCH_SIZE);
  let documentCount = 0;
  let snapshot;
  do {
    snapshot = await query.get();
    const batch = firestore.batch();
    snapshot.docs.forEach(({ref}) => batch.update(ref, {ownerId: owner.uid}));
    await batch.commit();
    documentCount += snapshot.size;
  } while (snapshot.size === BATCH_SIZE);
  return documentCount;
};

/**
 * Gives `toEmail` the documents that `fromEmail` owns within the operator of
 * `toEmail`, so no document changes operator. Safe to repeat after an
 * interruption. Resolves to `{profileCount, installationCount}`.
 */
export const reassignDocuments = async ({fromEmail, toEmail}) => {
  const previousOwner = await findUser(fromEmail);
  const owner = await findUser(toEmail);
  if (owner.uid === previousOwner.uid) {
    throw new Error(`"${fromEmail}" and "${toEmail}" are the same account`);
  }
  if (owner.disabled || !hasStaffClaims(owner.customClaims)) {
    throw new Error(`"${toEmail}" is not an enabled staff account`);
  }
  return {
    profileCount: await reassignCollection(
      'profiles',
      previousOwner.uid,
      owner,
    ),
    installationCount: await reassignCollection(
      'installations',
      previousOwner.uid,
      owner,
    ),
  };
};
