import {getFirestore} from 'firebase-admin/firestore';

export const DEVICE_KINDS = ['luminaire', 'retrofitKit', 'sensor'];

export const getReleaseCollection = () =>
  getFirestore().collection('firmwareReleases');

/** Resolves to the releases for one device kind, newest version first. */
export const listReleases = async (kind) => {
  const snapshot = await getReleaseCollection()
    .where('kinds', 'array-contains', kind)
    .select('version', 'kinds', 'fileUrl', 'sizeBytes', 'sha256')
    .get();
  return snapshot.docs
    .map((document) => document.data())
    .sort((a, b) => b.version.localeCompare(a.version, 'en', {numeric: true}));
};
