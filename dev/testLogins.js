const PASSWORD = 'polelux-test';

/** Accounts that exist only in the emulators and in FakeFirebaseBackend. */
export const TEST_LOGINS = {
  staff: {email: 'staff@city-north.test', password: PASSWORD},
  colleague: {email: 'colleague@city-north.test', password: PASSWORD},
  otherOperator: {email: 'staff@city-south.test', password: PASSWORD},
  noRole: {email: 'visitor@example.test', password: PASSWORD},
};

/** The operatorId claim of each test login; null for an account without claims. */
export const TEST_OPERATOR_IDS = {
  staff: 'city-north',
  colleague: 'city-north',
  otherOperator: 'city-south',
  noRole: null,
};
