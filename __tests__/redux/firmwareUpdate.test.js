import {FakeKeyValueStorage} from '../../dev/FakeKeyValueStorage';
import {buildFirmwareRelease} from '../../dev/firmwareImage';
import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {COMMANDS, GROUPS} from '../../src/controller/smpCommands';
import {setOverride} from '../../src/redux/actions/commandActions';
import {connectDevice} from '../../src/redux/actions/connectionActions';
import {DEMO_DEVICE_ID} from '../../src/redux/actions/deviceListActions';
import {
  adoptUnfinishedUpdate,
  detectUnfinishedUpdate,
  installRelease,
} from '../../src/redux/actions/firmwareInstallActions';
import {setDeviceLocation} from '../../src/redux/actions/locationActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {writeConfig} from '../../src/redux/actions/writeActions';
import {
  selectConnectedDevice,
  selectConnectionPhase,
  selectOverride,
} from '../../src/redux/reducers/connectionReducer';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {DEMO_SERIAL} from '../../src/simulator/demoDevice';
import {BERLIN, EDITED_CONFIG, SUNSET_CONFIG} from '../controller/testBench';
import {corruptByte, IMAGE, RELEASE} from '../support/firmwareServer';
import {
  OLD_DEVICE_ID,
  OLD_SAMPLE,
  startFirmwareStore,
} from '../support/firmwareStore';

const FAILURE_TITLE = 'Update failed — device unchanged';
const PENDING_TITLE = 'The update needs a reconnect to finish';

let app;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-12T19:00:00+01:00')});
  app = await startFirmwareStore();
  await app.connect();
});

afterEach(() => jest.clearAllTimers());

const getFirmwareAfterPowerCut = async () => {
  await app.run(app.controller.controls.cyclePower);
  await app.run(app.controller.controls.cyclePower);
  return app.controller.getState().firmware;
};

const expectUnchanged = async (cause) => {
  expect(app.getOutcome()).toMatchObject({
    title: FAILURE_TITLE,
    description: expect.stringContaining(cause),
  });
  expect(app.controller.getState().firmware).toBe('1.79');
  await app.run(app.controller.controls.cyclePower);
  expect(app.controller.getState().firmware).toBe('1.79');
};

const listImageRequests = () =>
  app.bleManager.requestLog.filter(({group}) => group === GROUPS.image);

const isWriteOf = (request, {group, command}) =>
  request.operation === 'write' &&
  request.group === group &&
  request.command === command;

const setInRange = (isInRange) =>
  app.bleManager.setInRange(OLD_SAMPLE.serial, isInRange);

/** Takes the controller out of range once `isDue()` holds after a packet. */
const leaveRangeWhen = (isDue) => {
  const {bleManager} = app;
  const writePacket =
    bleManager.writeCharacteristicWithoutResponseForDevice.bind(bleManager);
  const spy = jest
    .spyOn(bleManager, 'writeCharacteristicWithoutResponseForDevice')
    .mockImplementation(async (...values) => {
      await writePacket(...values);
      if (isDue()) {
        spy.mockRestore();
        // The controller still handles the request; its reply is lost.
        bleManager.setFault('dropReplies');
        await new Promise((resolve) => setTimeout(resolve, 100));
        setInRange(false);
        bleManager.setFault(null);
      }
    });
};

const leaveRangeAfter = (command, occurrence = 1) =>
  leaveRangeWhen(
    () =>
      app.bleManager.requestLog.filter((request) => isWriteOf(request, command))
        .length === occurrence,
  );

const writeToOldSample = (config) =>
  app.run(writeConfig({deviceId: OLD_DEVICE_ID, config, source: 'edit'}));

describe('a successful update', () => {
  test('is confirmed, so it survives a power cut', async () => {
    await app.install();
    expect(app.getOutcome().title).toBe('Updated to 1.83');
    expect(await getFirmwareAfterPowerCut()).toBe('1.83');
  });

  test('ends connected, with the new version on the device', async () => {
    await app.install();
    expect(selectConnectedDevice(app.getState()).firmware).toBe('1.83');
  });

  test('keeps the config and says so', async () => {
    await writeToOldSample(EDITED_CONFIG);
    await app.install();
    expect(app.controller.getState().config).toEqual(EDITED_CONFIG);
    expect(app.getOutcome().description).toContain('settings are unchanged');
  });

  test('warns if the new firmware holds other settings', async () => {
    app.onStep('restart', () => {
      app.controller.getState().config = EDITED_CONFIG;
    });
    await app.install();
    expect(app.getOutcome().description).toContain('settings differ');
  });

  test('is recorded in the history', async () => {
    await app.install();
    expect(await app.listHistory()).toMatchObject([
      {fromVersion: '1.79', toVersion: '1.83', errorMessage: null},
    ]);
  });

  test('keeps the screen awake only while it runs', async () => {
    const tagCounts = [];
    app.onStep('confirm', () => tagCounts.push(app.keepAwake.activeTags.size));
    await app.install();
    expect([...tagCounts, app.keepAwake.activeTags.size]).toEqual([1, 0]);
  });

  test('ends live control before the upload', async () => {
    await app.run(setOverride({level: 0, cctK: null, fadeS: 0}));
    const overrides = [];
    app.onStep('upload', () => overrides.push(selectOverride(app.getState())));
    await app.install();
    expect(overrides).toEqual([null]);
  });

  test('sets a clock that the reboot has lost', async () => {
    app.onStep('restart', () => app.controller.controls.setTime(null));
    await app.install();
    expect(app.controller.getState().clockOffsetMs).not.toBeNull();
  });

  test('works on the demo', async () => {
    await app.run(connectDevice({serial: DEMO_SERIAL}));
    const {signal} = new AbortController();
    await app.run(
      installRelease({deviceId: DEMO_DEVICE_ID, release: RELEASE, signal}),
    );
    expect(selectConnectedDevice(app.getState())).toMatchObject({
      isDemo: true,
      firmware: '1.83',
    });
  });

  test('starts again at offset 0 after the app was suspended', async () => {
    app.onStep('upload', () => {
      app.bleManager.setFault('dropReplies');
      setTimeout(() => app.bleManager.setFault(null), 30000);
    });
    await app.install();
    expect(await getFirmwareAfterPowerCut()).toBe('1.83');
  });
});

describe('a failure before the upload sends nothing to the controller', () => {
  const text = new TextEncoder().encode('<html>Sign in</html>'.repeat(5));
  const serveFile = (bytes) => {
    app.server.files.set(RELEASE.fileUrl, bytes);
  };

  test.each(
    [
      ['did not deliver', () => app.server.files.clear()],
      ['is incomplete', () => serveFile(IMAGE.subarray(0, -100))],
      ['its checksum', () => serveFile(corruptByte(IMAGE, 600))],
      ['larger than published', () => serveFile(new Uint8Array(30000))],
      [
        'broke off',
        () => app.server.fetchFile.mockRejectedValue(new Error('Reset')),
      ],
      ['is offline', () => app.network.setOnline(false)],
      ['30 % or more', () => app.battery.setLevelPct(29)],
      ['30 % or more', () => app.battery.setLevelPct(null)],
      ['Only staff', () => app.run(signOut())],
      [
        'not controller firmware',
        () => serveFile(text),
        buildFirmwareRelease({version: '1.83', image: text}),
      ],
      ['another type of device', () => {}, {...RELEASE, kinds: ['sensor']}],
      ['too large for Polelux', () => {}, {...RELEASE, sizeBytes: 4000001}],
    ].map(([cause, causeFailure, release]) => ({cause, causeFailure, release})),
  )('$cause', async ({cause, causeFailure, release}) => {
    await causeFailure();
    await app.install({release});
    await expectUnchanged(cause);
    expect(listImageRequests()).toEqual([]);
    expect(app.downloads.files.size).toBe(0);
  });

  test('a battery at exactly 30 % is no failure', async () => {
    app.battery.setLevelPct(30);
    await app.install();
    expect(app.getUpdate().phase).toBe('installed');
  });
});

describe('a failure on the controller leaves the old firmware', () => {
  test.each([
    ['flashError', 'could not write to its memory'],
    ['disconnectOnUpload', 'Connection lost'],
    ['imageDoesNotBoot', 'did not start'],
  ])('%s', async (fault, cause) => {
    app.bleManager.setFault(fault);
    await app.install();
    await expectUnchanged(cause);
  });

  test('a disconnect after any packet of the upload', async () => {
    // The erase, and then the image in packets of 244 bytes.
    const packetCount = 1 + Math.ceil(IMAGE.length / 244);
    for (let lastPacket = 1; lastPacket <= packetCount; lastPacket++) {
      let sentCount = 0;
      leaveRangeWhen(() => ++sentCount === lastPacket);
      await app.install();
      await expectUnchanged('Connection lost');
      setInRange(true);
      // Android allows five scan starts in 30 s.
      await jest.advanceTimersByTimeAsync(10000);
      await app.connect();
    }
    await app.install();
    expect(app.getUpdate().phase).toBe('installed');
  });

  test('an image that the bootloader refuses', async () => {
    const image = corruptByte(IMAGE, 600);
    app.server.files.set(RELEASE.fileUrl, image);
    await app.install({
      release: buildFirmwareRelease({version: '1.83', image}),
    });
    await expectUnchanged('did not start');
  });

  test('a phone that cannot store the pending update', async () => {
    app.onStep('upload', () => app.keyValueStorage.setFailing(true));
    await app.install();
    await expectUnchanged('could not store');
  });

  test('the cause is recorded in the history', async () => {
    app.bleManager.setFault('flashError');
    await app.install();
    const [{errorMessage}] = await app.listHistory();
    expect(errorMessage).toContain('could not write to its memory');
  });

  describe('after a revert to firmware below 1.82', () => {
    beforeEach(async () => {
      await app.run(setDeviceLocation(OLD_DEVICE_ID, BERLIN));
      await writeToOldSample(SUNSET_CONFIG);
      app.onStep('restart', () => {
        app.controller.getState().areSunTimersActive = false;
      });
      app.bleManager.setFault('imageDoesNotBoot');
    });

    test('the sun timers are started', async () => {
      await app.install();
      expect(app.controller.getState().areSunTimersActive).toBe(true);
    });

    test('sun timers that refuse to start raise the device alert', async () => {
      app.onStep('confirm', () => app.bleManager.setFault('failStartTimers'));
      await app.install();
      expect(selectConnectedDevice(app.getState()).isStartTimersPending).toBe(
        true,
      );
    });
  });
});

describe('cancelling', () => {
  test.each(['download', 'upload'])(
    'during the %s leaves the old firmware and the link',
    async (step) => {
      const abortController = new AbortController();
      app.onStep(step, () => abortController.abort());
      await app.install({signal: abortController.signal});
      expect(app.getUpdate().phase).toBe('cancelled');
      expect(selectConnectedDevice(app.getState()).firmware).toBe('1.79');
      expect(app.controller.getState().imageSlots.spare).toBeNull();
    },
  );

  test('during the restart lets it finish, with a notice', async () => {
    const abortController = new AbortController();
    app.onStep('restart', () => abortController.abort());
    await app.install({signal: abortController.signal});
    expect(selectNotice(app.getState()).title).toBe('Updated to 1.83');
  });
});

describe('from mark-for-test on', () => {
  const restartAndConnect = async (services = app.services) => {
    setInRange(true);
    app = await startFirmwareStore(services);
    await app.connect();
  };

  test.each([
    ['mark', COMMANDS.imageState, 1],
    ['reset', COMMANDS.reset, 1],
    ['confirm', COMMANDS.imageState, 2],
  ])(
    'a link lost after the %s is pending, and the next connection finishes it',
    async (name, command, occurrence) => {
      leaveRangeAfter(command, occurrence);
      await app.install();
      expect(app.getOutcome().title).toBe(PENDING_TITLE);
      expect(selectConnectionPhase(app.getState(), OLD_DEVICE_ID)).toBe(
        'failed',
      );

      await restartAndConnect();
      expect(selectNotice(app.getState()).title).toBe('Updated to 1.83');
      expect(await getFirmwareAfterPowerCut()).toBe('1.83');
    },
  );

  test('a controller that is back within 90 s needs no action', async () => {
    leaveRangeAfter(COMMANDS.reset);
    app.onStep('restart', () => setTimeout(() => setInRange(true), 80000));
    await app.install();
    expect(app.getUpdate().phase).toBe('installed');
  });

  test('a reset that never arrives ends as pending, not in a loop', async () => {
    app.bleManager.setFault('disconnectOnReset');
    await app.install();
    expect(app.getOutcome().title).toBe(PENDING_TITLE);
  });

  test('connecting to another controller leaves that one alone', async () => {
    leaveRangeAfter(COMMANDS.reset);
    app.onStep('restart', () =>
      setTimeout(
        () => app.dispatch(connectDevice(SAMPLE_CONTROLLERS[0])),
        5000,
      ),
    );
    await app.install();
    await jest.advanceTimersByTimeAsync(15000);
    expect(app.getUpdate().phase).toBe('pending');
    expect(selectConnectedDevice(app.getState()).firmware).toBe('1.82');
  });

  describe('with the new image left unconfirmed', () => {
    const createOtherPhoneServices = () => ({
      ...app.services,
      keyValueStorage: new FakeKeyValueStorage(),
    });

    beforeEach(async () => {
      leaveRangeAfter(COMMANDS.reset);
      await app.install();
    });

    test('the next connection reports a revert', async () => {
      await app.run(app.controller.controls.cyclePower);
      await restartAndConnect();
      await expectUnchanged('interrupted');
    });

    test('other firmware is not reported as "device unchanged"', async () => {
      await app.controller.controls.setFirmware('1.81');
      await restartAndConnect();
      expect(app.getUpdate().phase).toBe('superseded');
    });

    test('a finished update is not looked at again', async () => {
      await restartAndConnect();
      app.bleManager.requestLog.length = 0;
      await app.connect();
      expect(listImageRequests()).toEqual([]);
    });

    test('another phone detects it and can finish it', async () => {
      await restartAndConnect(createOtherPhoneServices());
      await app.run(detectUnfinishedUpdate(OLD_DEVICE_ID));
      expect(app.getUpdate()).toMatchObject({
        phase: 'unfinished',
        fromVersion: '1.79',
        toVersion: '1.83',
      });
      await app.run(adoptUnfinishedUpdate(OLD_DEVICE_ID));
      expect(await getFirmwareAfterPowerCut()).toBe('1.83');
    });
  });
});

test('a connection without a pending update sends no image request', () => {
  expect(listImageRequests()).toEqual([]);
});

test('a connection succeeds although the pending update cannot be read', async () => {
  jest
    .spyOn(app.keyValueStorage, 'multiGet')
    .mockRejectedValue(new Error('Read failed'));
  expect(await app.connect()).toEqual({errorCode: null});
});
