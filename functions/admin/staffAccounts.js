import {randomBytes} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import {createStaffClaims} from '../staffClaims.js';

const OPERATOR_ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,63}$/;

// Ids that differ only in letter case would split one operator's staff in two.
const parseOperatorId = (text) => {
  const operatorId = text.trim().toLowerCase();
  if (!OPERATOR_ID_PATTERN.test(operatorId)) {
    throw new Error(
      `operatorId "${text}" must be 1 to 64 letters, digits and hyphens`,
    );
  }
  return operatorId;
};

export const findUser = async (email) => {
  try {
    return await getAuth().getUserByEmail(email.trim());
  } catch (error) {
    if (error.code === 'auth/user-not-found') {
      throw new Error(`No account has the email "${email}"`);
    }
    throw error;
  }
};

/**
 * Creates a staff account and resolves to its user id. An existing email is
 * rejected, because a third party may have registered it with the public API
 * key. Without `password`, the user sets one through a password reset link.
 */
export const createStaff = async ({
  email,
  operatorId,
  password = randomBytes(32).toString('base64url'),
}) => {
  const claims = createStaffClaims(parseOperatorId(operatorId));
  const {uid} = await getAuth().createUser({email: email.trim(), password});
  await getAuth().setCustomUserClaims(uid, claims);
  return uid;
};

export const createPasswordLink = async (email) =>
  getAuth().generatePasswordResetLink((await findUser(email)).email);

/** Grants the staff role for `operatorId`, or removes it if that is null. */
export const setStaffClaims = async ({email, operatorId}) => {
  const claims =
    operatorId === null ? null : createStaffClaims(parseOperatorId(operatorId));
  const {uid} = await findUser(email);
  await getAuth().setCustomUserClaims(uid, claims);
};

/** An ID token issued earlier stays valid until it expires, within an hour. */
export const disableStaff = async (email) => {
  const {uid} = await findUser(email);
  await getAuth().updateUser(uid, {disabled: true});
  await getAuth().revokeRefreshTokens(uid);
};

export const enableStaff = async (email) => {
  const {uid} = await findUser(email);
  await getAuth().updateUser(uid, {disabled: false});
};
