const {SAMPLE_PROFILE} = require('../../dev/emulators/sampleProfile');
const {TEST_OPERATOR_IDS} = require('../../dev/testLogins');

const createProfileDocument = (fields) => ({
  ...SAMPLE_PROFILE,
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ownerId: 'colleague',
  operatorId: TEST_OPERATOR_IDS.colleague,
  ...fields,
});

// Runs in the page. The methods are those of src/firebase/documentStore.js.
const installDocumentStore = (collections) => {
  const isMatch = (document, [field, , values]) =>
    [values].flat().includes(document[field]);
  const documentStore = {
    getDocument: async (name, id) => collections[name][id] ?? null,
    listDocuments: async (name, filters) =>
      Object.fromEntries(
        Object.entries(collections[name]).filter(([, document]) =>
          filters.every((filter) => isMatch(document, filter)),
        ),
      ),
    createDocument: async (name, id, document) => {
      collections[name][id] = document;
    },
    updateDocument: async (name, id, changes) => {
      collections[name][id] = {...collections[name][id], ...changes};
    },
    deleteDocument: async (name, id) => {
      delete collections[name][id];
    },
    getDeletionTime: async () => null,
  };
  window.serverDocuments = collections;
  window.addEventListener('servicescreated', ({detail: {firebase}}) =>
    Object.assign(firebase.documents, documentStore),
  );
};

/**
 * Replaces Firestore with `window.serverDocuments`, which holds the sample
 * profile after each page load. No page then sees what another has shared.
 */
const isolateServerDocuments = (page) =>
  page.addInitScript(installDocumentStore, {
    profiles: {sample: createProfileDocument()},
    installations: {},
  });

/** Stores `documents`, `{[id]: document}`, as another phone would. */
const storeServerDocuments = (page, collectionName, documents) =>
  page.evaluate(
    ([name, values]) => Object.assign(window.serverDocuments[name], values),
    [collectionName, documents],
  );

module.exports = {
  createProfileDocument,
  isolateServerDocuments,
  storeServerDocuments,
};
