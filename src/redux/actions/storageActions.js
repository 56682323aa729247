import {storageAlertRaised} from '../reducers/storageAlertReducer';

/** Awaits a storage write and reports its failure. Resolves to true if stored. */
export const persist = (storageWrite) => async (dispatch) => {
  try {
    await storageWrite;
    return true;
  } catch {
    dispatch(
      storageAlertRaised({
        title: 'Not stored on this phone',
        message:
          'The last change will be gone when Polelux closes. Free some storage space and repeat it.',
      }),
    );
    return false;
  }
};

export const reportCorruptRecord = () =>
  storageAlertRaised({
    title: 'A stored record is damaged',
    message: 'It was set aside, not erased. Everything else has loaded.',
  });
