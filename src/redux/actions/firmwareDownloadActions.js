import {ControllerError} from '../../controller/controllerError';
import {verifyImage} from '../../controller/firmware/imageVerification';
import {getErrorCode} from '../errorText';
import {
  downloadChanged,
  downloadRemoved,
  selectIsDownloaded,
} from '../reducers/firmwareReducer';
import {persist} from './storageActions';

const MAX_RELEASE_BYTES = 4000000;
// Any other failure of a download comes from the phone's file system.
const TRANSFER_ERROR_CODES = [
  'insecureUrl',
  'httpStatus',
  'tooLarge',
  'network',
  'cancelled',
];

export const getReleaseFileName = (sha256) => `${sha256}.bin`;

export const removeDownload =
  (sha256) =>
  (dispatch, getState, {downloads, storage}) => {
    dispatch(downloadRemoved(sha256));
    // The record goes last, so that a failure leaves the file to remove again.
    const deleteStoredData = async () => {
      await downloads.removeFile(getReleaseFileName(sha256));
      await storage.firmware.downloads.remove(sha256);
    };
    return dispatch(persist(deleteStoredData()));
  };

// Resolves to the verified image. A file that fails the check is deleted.
const readVerifiedImage =
  (release) =>
  async (dispatch, getState, {downloads}) => {
    try {
      const bytes = await downloads.readFile(
        getReleaseFileName(release.sha256),
      );
      return await verifyImage(bytes ?? new Uint8Array(0), release);
    } catch (error) {
      await dispatch(removeDownload(release.sha256));
      throw error;
    }
  };

const downloadFile =
  ({fileUrl, sizeBytes, sha256}, {signal, reportProgress}) =>
  async (dispatch, getState, {downloads, network}) => {
    if (sizeBytes > MAX_RELEASE_BYTES) {
      const message = `sizeBytes ${sizeBytes} exceeds ${MAX_RELEASE_BYTES}`;
      throw new ControllerError('releaseTooLarge', message);
    }
    if (!(await network.isOnline())) {
      throw new ControllerError('offline', 'The phone is offline');
    }
    await downloads
      .download({
        url: fileUrl,
        fileName: getReleaseFileName(sha256),
        maxBytes: sizeBytes,
        signal,
        onProgress: (receivedBytes) =>
          reportProgress(Math.floor((receivedBytes * 100) / sizeBytes)),
      })
      .catch((cause) => {
        throw TRANSFER_ERROR_CODES.includes(cause.code)
          ? cause
          : new ControllerError('storageFailed', cause.message, {cause});
      });
  };

const downloadImage =
  (release, signal) =>
  async (dispatch, getState, {storage, clock}) => {
    const {sha256} = release;
    let isSettled = false;
    const reportProgress = (percent) => {
      if (!isSettled) {
        dispatch(downloadChanged({sha256, phase: 'downloading', percent}));
      }
    };
    reportProgress(0);
    try {
      await dispatch(downloadFile(release, {signal, reportProgress}));
      const image = await dispatch(readVerifiedImage(release));
      const record = {downloadedAt: clock.now()};
      await dispatch(persist(storage.firmware.downloads.set(sha256, record)));
      dispatch(downloadChanged({sha256, phase: 'stored'}));
      return image;
    } catch (error) {
      const errorCode = getErrorCode(error);
      dispatch(
        errorCode === 'cancelled'
          ? downloadRemoved(sha256)
          : downloadChanged({sha256, phase: 'failed', errorCode}),
      );
      throw error;
    } finally {
      isSettled = true;
    }
  };

/**
 * Resolves to the release's verified image. A stored file is verified again;
 * one that is missing or damaged is downloaded anew.
 */
export const loadImage = (release, signal) => async (dispatch, getState) => {
  const storedImage = selectIsDownloaded(getState(), release)
    ? await dispatch(readVerifiedImage(release)).catch(() => null)
    : null;
  return storedImage ?? dispatch(downloadImage(release, signal));
};

/** Downloads and verifies `releases` in turn. Each one's state holds its result. */
export const downloadReleases = (releases, signal) => async (dispatch) => {
  for (const release of releases) {
    if (!signal.aborted) {
      await dispatch(downloadImage(release, signal)).catch(() => {});
    }
  }
};
