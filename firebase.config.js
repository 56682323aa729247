/**
 * The Firebase project of this build; see docs/operations.md. These values are
 * public identifiers, not secrets. With null, the app works for guests only.
 *
 * Example:
 *   {apiKey: 'AIza...', projectId: 'acme-polelux', appId: '1:123:web:abc'}
 */
export const firebaseOptions = null;
