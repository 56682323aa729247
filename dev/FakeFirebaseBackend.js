import {BackendError} from '../src/firebase/backendError';
import {TEST_LOGINS, TEST_OPERATOR_IDS} from './testLogins';

const TOKEN_LIFETIME_MS = 3600000;

const matchesFilter = (document, [field, operator, value]) =>
  operator === 'in'
    ? value.includes(document[field])
    : document[field] === value;

/**
 * An in-memory `firebase` service for screen tests. It accepts TEST_LOGINS, whose
 * keys are the user ids, and enforces ownership but not the field rules.
 */
export class FakeFirebaseBackend {
  /** The name of each call made, in order. */
  requestLog = [];
  /** The server's documents by id. Tests may read and seed them. */
  collections = {profiles: new Map(), installations: new Map()};

  deletionTimes = new Map();
  releases = [];
  failureCode = null;
  userId = null;

  setReleases(releases) {
    this.releases = releases;
  }

  /** Rejects every request with this BackendError code; null ends the failure. */
  setFailure(code) {
    this.failureCode = code;
  }

  async handleRequest(name, respond) {
    this.requestLog.push(name);
    if (this.failureCode !== null) {
      throw new BackendError(this.failureCode);
    }
    return respond();
  }

  handleStaffRequest(name, respond) {
    return this.handleRequest(name, () => {
      if (this.userId === null) {
        throw new BackendError('refused');
      }
      return respond();
    });
  }

  getSession() {
    if (this.userId === null) {
      throw new BackendError('sessionExpired');
    }
    return {
      userId: this.userId,
      email: TEST_LOGINS[this.userId].email,
      operatorId: TEST_OPERATOR_IDS[this.userId],
      expiresAt: Date.now() + TOKEN_LIFETIME_MS,
    };
  }

  /** Returns the document or null; throws unless its `field` is the session's `claim`. */
  getPermittedDocument(collectionName, id, field, claim) {
    const document = this.collections[collectionName].get(id) ?? null;
    if (document !== null && document[field] !== this.getSession()[claim]) {
      throw new BackendError('refused');
    }
    return document;
  }

  getOwnDocument(collectionName, id) {
    return this.getPermittedDocument(collectionName, id, 'ownerId', 'userId');
  }

  authentication = {
    signIn: ({email, password}) =>
      this.handleRequest('signIn', () => {
        const userId = Object.keys(TEST_LOGINS).find(
          (name) =>
            TEST_LOGINS[name].email === email.toLowerCase() &&
            TEST_LOGINS[name].password === password,
        );
        if (userId === undefined) {
          throw new BackendError('wrongCredentials');
        }
        if (TEST_OPERATOR_IDS[userId] === null) {
          throw new BackendError('notStaff');
        }
        this.userId = userId;
        return this.getSession();
      }),
    signOut: async () => {
      this.userId = null;
    },
    refreshSession: () =>
      this.handleRequest('refreshSession', () => this.getSession()),
    watchUser: (listener) => {
      Promise.resolve().then(() => listener(this.userId));
      return () => {};
    },
  };

  documents = {
    getDocument: (collectionName, id) =>
      this.handleStaffRequest('getDocument', () =>
        this.getPermittedDocument(
          collectionName,
          id,
          'operatorId',
          'operatorId',
        ),
      ),
    listDocuments: (collectionName, filters) =>
      this.handleStaffRequest('listDocuments', () =>
        Object.fromEntries(
          [...this.collections[collectionName]].filter(([, document]) =>
            filters.every((filter) => matchesFilter(document, filter)),
          ),
        ),
      ),
    createDocument: (collectionName, id, document) =>
      this.handleStaffRequest('createDocument', () => {
        this.getOwnDocument(collectionName, id);
        this.collections[collectionName].set(id, document);
      }),
    updateDocument: (collectionName, id, changes) =>
      this.handleStaffRequest('updateDocument', () => {
        const document = this.getOwnDocument(collectionName, id);
        if (document === null) {
          throw new BackendError('refused');
        }
        this.collections[collectionName].set(id, {...document, ...changes});
      }),
    deleteDocument: (collectionName, id, {userId, deletedAt}) =>
      this.handleStaffRequest('deleteDocument', () => {
        this.getOwnDocument(collectionName, id);
        this.collections[collectionName].delete(id);
        this.deletionTimes.set(`${userId}/${collectionName}/${id}`, deletedAt);
      }),
    getDeletionTime: (collectionName, id, userId) =>
      this.handleStaffRequest(
        'getDeletionTime',
        () =>
          this.deletionTimes.get(`${userId}/${collectionName}/${id}`) ?? null,
      ),
  };

  listFirmware = (kind) =>
    this.handleStaffRequest('listFirmware', () =>
      this.releases.filter((release) => release.kinds.includes(kind)),
    );
}
