import {
  buildFirmwareImage,
  buildFirmwareRelease,
} from '../../dev/firmwareImage';
import {downloadReleases} from '../../src/redux/actions/firmwareDownloadActions';
import {refreshReleases} from '../../src/redux/actions/firmwareReleaseActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {
  selectAvailableRelease,
  selectDownloads,
  selectIsDownloaded,
  selectLatestReleases,
  selectReleases,
} from '../../src/redux/reducers/firmwareReducer';
import {corruptByte, IMAGE, RELEASE} from '../support/firmwareServer';
import {OLD_SAMPLE, startFirmwareStore} from '../support/firmwareStore';

const defineRelease = (version, kinds) =>
  buildFirmwareRelease({
    version,
    kinds,
    image: buildFirmwareImage({version, bodySize: 16}),
  });

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startFirmwareStore();
});

afterEach(() => jest.clearAllTimers());

const publishReleases = (releases) => {
  app.firebase.setReleases(releases);
  return app.run(refreshReleases());
};

const downloadRelease = () =>
  app.run(downloadReleases([RELEASE], new AbortController().signal));

const restartOffline = async () => {
  app.network.setOnline(false);
  app = {...(await startFirmwareStore(app.services)), server: app.server};
  await app.run(refreshReleases());
};

const getOfferedVersion = (device = OLD_SAMPLE.info) =>
  selectAvailableRelease(app.getState(), device)?.version ?? null;

test.each([
  ['luminaire', '1.79', '1.100'],
  ['sensor', '1.79', '2.00'],
  ['luminaire', '1.100', null],
  ['retrofitKit', '1.79', '1.83'],
])('a %s with %s is offered %s', async (kind, firmware, expected) => {
  await publishReleases([
    RELEASE,
    defineRelease('1.100', ['luminaire']),
    defineRelease('2.00', ['sensor']),
  ]);
  expect(getOfferedVersion({kind, firmware})).toBe(expected);
});

test('the latest releases are the newest of each kind', async () => {
  const sensorRelease = defineRelease('2.00', ['sensor']);
  await publishReleases([defineRelease('1.82'), RELEASE, sensorRelease]);
  expect(selectLatestReleases(app.getState())).toEqual([
    sensorRelease,
    RELEASE,
  ]);
});

test('a guest makes no request', async () => {
  await app.run(signOut());
  await app.run(refreshReleases());
  expect(app.firebase.requestLog).not.toContain('listFirmware');
});

test('a function error keeps the earlier list', async () => {
  await publishReleases([RELEASE]);
  app.firebase.setFailure('refused');
  await app.run(refreshReleases());
  expect(selectReleases(app.getState())).toEqual([RELEASE]);
});

test('a full phone is named as the cause of a failed download', async () => {
  app.downloads.download = () => Promise.reject(new Error('ENOSPC'));
  await downloadRelease();
  expect(selectDownloads(app.getState())[RELEASE.sha256].errorCode).toBe(
    'storageFailed',
  );
});

describe('a release downloaded at the depot', () => {
  const damageStoredFile = () => {
    const [fileName] = app.downloads.files.keys();
    app.downloads.files.set(fileName, corruptByte(IMAGE, 600));
  };

  beforeEach(async () => {
    await publishReleases([RELEASE]);
    await downloadRelease();
  });

  test('installs offline after an app restart', async () => {
    await restartOffline();
    await app.connect();
    await app.install({
      release: selectAvailableRelease(app.getState(), OLD_SAMPLE.info),
    });
    expect(app.controller.getState().firmware).toBe('1.83');
    expect(app.server.fetchFile).toHaveBeenCalledTimes(1);
  });

  test('goes before a newer release only while offline', async () => {
    await publishReleases([defineRelease('1.84'), RELEASE]);
    expect(getOfferedVersion()).toBe('1.84');
    await restartOffline();
    expect(getOfferedVersion()).toBe('1.83');
  });

  test('is downloaded again if its file was damaged', async () => {
    damageStoredFile();
    await app.connect();
    await app.install();
    expect(app.server.fetchFile).toHaveBeenCalledTimes(2);
    expect(app.getUpdate().phase).toBe('installed');
  });

  test('is not installed offline if its file was damaged', async () => {
    damageStoredFile();
    await restartOffline();
    await app.connect();
    await app.install();
    expect(app.getUpdate().phase).toBe('failed');
    expect(selectIsDownloaded(app.getState(), RELEASE)).toBe(false);
  });

  test('is not shown as downloaded after a backup without its file', async () => {
    app.downloads.files.clear();
    await restartOffline();
    expect(selectIsDownloaded(app.getState(), RELEASE)).toBe(false);
  });

  test('is deleted when the operator withdraws it', async () => {
    await publishReleases([]);
    expect(app.downloads.files.size).toBe(0);
  });
});
