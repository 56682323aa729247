const STAFF_ROLE = 'staff';

export const createStaffClaims = (operatorId) => ({
  role: STAFF_ROLE,
  operatorId,
});

export const hasStaffClaims = (claims) =>
  claims?.role === STAFF_ROLE &&
  typeof claims.operatorId === 'string' &&
  claims.operatorId !== '';
