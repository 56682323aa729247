/**
 * Compares 'major.minor' versions by number, so '1.100' is above '1.82'.
 * Returns a negative number, 0 or a positive number.
 */
export const compareFirmwareVersions = (a, b) => {
  const [majorA, minorA] = a.split('.').map(Number);
  const [majorB, minorB] = b.split('.').map(Number);
  return majorA - majorB || minorA - minorB;
};
