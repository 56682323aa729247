const PASSWORD = 'polelux-test';

/** Accounts that exist only in the emulators and in FakeFirebaseBackend. */
export const TEST_LOGINS = {
  staff: {email: 'anna@stadtlicht.test', password: PASSWORD},
  colleague: {email: 'ben@stadtlicht.test', password: PASSWORD},
  otherOperator: {email: 'clara@nordlux.test', password: PASSWORD},
  noRole: {email: 'visitor@example.test', password: PASSWORD},
};

/** The operatorId claim of each test login; null for an account without claims. */
export const TEST_OPERATOR_IDS = {
  staff: 'stadtlicht',
  colleague: 'stadtlicht',
  otherOperator: 'nordlux',
  noRole: null,
};
