import {compareFirmwareVersions} from '../../lighting/firmwareVersion';
import {KIND_LABELS} from '../../lighting/infoSchema';
import {
  firmwareDataLoaded,
  listingFailed,
  listingStarted,
  releasesListed,
  selectDownloads,
  selectIsFirmwareDataLoaded,
  selectIsListing,
} from '../reducers/firmwareReducer';
import {selectIsStaff} from '../reducers/sessionReducer';
import {getReleaseFileName, removeDownload} from './firmwareDownloadActions';
import {persist} from './storageActions';

// A restored backup has the download records but not their files.
const listStoredHashes = async ({storage, downloads}) => {
  const storedHashes = [];
  for (const sha256 of await storage.firmware.downloads.getIds()) {
    if ((await downloads.readFile(getReleaseFileName(sha256))) !== null) {
      storedHashes.push(sha256);
    }
  }
  return storedHashes;
};

/** Loads the stored list, downloads and pending updates, once per app start. */
export const loadFirmwareData = () => async (dispatch, getState, services) => {
  if (selectIsFirmwareDataLoaded(getState())) {
    return;
  }
  // What cannot be read is fetched, downloaded or detected again.
  const {firmware} = services.storage;
  const releaseList = await firmware.getReleaseList().catch(() => null);
  const storedHashes = await listStoredHashes(services).catch(() => []);
  const pendingUpdates = await firmware.pendingUpdates
    .getAll()
    .catch(() => ({}));
  dispatch(firmwareDataLoaded({releaseList, storedHashes, pendingUpdates}));
};

// One entry per file, with all the kinds that it is published for.
const mergeReleaseLists = (lists) => {
  const releasesByHash = new Map();
  for (const release of lists.flat()) {
    const knownKinds = releasesByHash.get(release.sha256)?.kinds ?? [];
    const kinds = [...new Set([...knownKinds, ...release.kinds])];
    releasesByHash.set(release.sha256, {...release, kinds});
  }
  return [...releasesByHash.values()].sort((a, b) =>
    compareFirmwareVersions(b.version, a.version),
  );
};

const removeWithdrawnDownloads = (releases) => (dispatch, getState) =>
  Promise.all(
    Object.keys(selectDownloads(getState()))
      .filter((hash) => !releases.some(({sha256}) => sha256 === hash))
      .map((hash) => dispatch(removeDownload(hash))),
  );

/**
 * Fetches the releases of every device kind, so that one call at the depot
 * serves the whole day. On a failure the stored list stays. Never rejects.
 */
export const refreshReleases =
  () =>
  async (dispatch, getState, {firebase, network, storage, clock}) => {
    await dispatch(loadFirmwareData());
    if (!selectIsStaff(getState()) || selectIsListing(getState())) {
      return;
    }
    dispatch(listingStarted());
    try {
      if (!(await network.isOnline())) {
        dispatch(listingFailed('offline'));
        return;
      }
      const lists = await Promise.all(
        Object.keys(KIND_LABELS).map((kind) => firebase.listFirmware(kind)),
      );
      const releases = mergeReleaseLists(lists);
      const releaseList = {releases, listedAt: clock.now()};
      dispatch(releasesListed(releaseList));
      await dispatch(persist(storage.firmware.setReleaseList(releaseList)));
      await dispatch(removeWithdrawnDownloads(releases));
    } catch {
      dispatch(listingFailed('listFailed'));
    }
  };
