import {initializeApp} from 'firebase-admin/app';
import {HttpsError, onCall} from 'firebase-functions/https';
import {DEVICE_KINDS, listReleases} from './releases.js';
import {hasStaffClaims} from './staffClaims.js';

initializeApp();

/** Takes `{kind}` and returns its FirmwareRelease records, newest first. */
export const listFirmware = onCall({maxInstances: 10}, ({auth, data}) => {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'listFirmware requires sign-in');
  }
  if (!hasStaffClaims(auth.token)) {
    throw new HttpsError(
      'permission-denied',
      'listFirmware requires the claims role "staff" and operatorId',
    );
  }
  if (!DEVICE_KINDS.includes(data?.kind)) {
    throw new HttpsError(
      'invalid-argument',
      `kind must be one of ${DEVICE_KINDS.join(', ')}`,
    );
  }
  return listReleases(data.kind);
});
