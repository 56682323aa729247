import {createBleConnector} from '../../src/controller/bleTransport';
import {BERLIN, createTestBench, SAMPLE, SUNSET_CONFIG} from './testBench';

let bench;
beforeEach(() => {
  bench = createTestBench();
});

test('does not create the BleManager before it is needed', () => {
  const getBleManager = jest.fn();
  createBleConnector(getBleManager);
  expect(getBleManager).not.toHaveBeenCalled();
});

describe('connecting', () => {
  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothUnauthorized'],
    ['Unsupported', 'bluetoothUnsupported'],
  ])('in state %s fails with %s', async (state, code) => {
    bench.bleManager.setState(state);
    expect(await bench.connect()).toBe(code);
  });

  test.each(['Unknown', 'Resetting'])(
    'waits while the state is %s',
    async (state) => {
      bench.bleManager.setState(state);
      setTimeout(() => bench.bleManager.setState('PoweredOn'), 3000);
      expect(await bench.connect()).toHaveProperty('info');
    },
  );

  test('fails when Bluetooth is switched off during the search', async () => {
    bench.bleManager.setInRange(SAMPLE.serial, false);
    setTimeout(() => bench.bleManager.setState('PoweredOff'), 3000);
    expect(await bench.connect()).toBe('bluetoothOff');
  });

  test('fails when location services are off', async () => {
    bench.bleManager.setLocationServicesOn(false);
    expect(await bench.connect()).toBe('locationServicesOff');
  });

  test('succeeds once location services are on again', async () => {
    bench.bleManager.setLocationServicesOn(false);
    await bench.connect();
    bench.bleManager.setLocationServicesOn(true);
    expect(await bench.connect()).toHaveProperty('info');
  });

  test('finds a controller that comes into range during the search', async () => {
    bench.bleManager.setInRange(SAMPLE.serial, false);
    setTimeout(() => bench.bleManager.setInRange(SAMPLE.serial, true), 9000);
    expect(await bench.connect()).toHaveProperty('info');
  });

  test('stops the scan first, also while the nearby list is open', async () => {
    const {bleManager} = bench;
    const connectToDevice = bleManager.connectToDevice.bind(bleManager);
    const scanStates = [];
    bleManager.connectToDevice = (...args) => {
      scanStates.push(bleManager.scan.isRunning);
      return connectToDevice(...args);
    };
    bench.connector.watchNearby({
      onAdvertisement: jest.fn(),
      onError: jest.fn(),
    });
    await bench.connect();
    expect([...scanStates, bleManager.scan.isRunning]).toEqual([false, true]);
  });

  test('retries after GATT error 133 without reporting a lost link', async () => {
    bench.bleManager.setFault('gatt133');
    expect(await bench.connect()).toHaveProperty('info');
    expect(bench.onLinkLost).not.toHaveBeenCalled();
  });

  test('retries when the first replies are lost', async () => {
    bench.bleManager.setFault('slowNotifications');
    expect(await bench.connect()).toHaveProperty('info');
  });

  test('retries when discovery hangs', async () => {
    jest
      .spyOn(bench.bleManager, 'discoverAllServicesAndCharacteristicsForDevice')
      .mockReturnValueOnce(new Promise(() => {}));
    expect(await bench.connect()).toHaveProperty('info');
  });

  test('refuses a device without the SMP service', async () => {
    jest
      .spyOn(bench.bleManager, 'discoverAllServicesAndCharacteristicsForDevice')
      .mockResolvedValue({serviceUUIDs: []});
    expect(await bench.connect()).toBe('unsupportedController');
    expect(bench.bleManager.countLinks()).toBe(0);
  });

  test.each([
    [23, 20],
    [185, 182],
    [517, 512],
  ])('at MTU %i writes packets of %i bytes', async (mtu, packetSize) => {
    const write = jest.spyOn(
      bench.bleManager,
      'writeCharacteristicWithoutResponseForDevice',
    );
    bench.bleManager.setMtu(mtu);
    await bench.connect();
    expect(await bench.writeSettings(SUNSET_CONFIG, BERLIN)).toHaveProperty(
      'config',
    );
    const sizes = write.mock.calls.map(
      (args) => Buffer.from(args[3], 'base64').length,
    );
    expect(Math.max(...sizes)).toBe(packetSize);
  });
});

describe("Android's limit of five scan starts in 30 s", () => {
  const samples = Array.from({length: 20}, (unused, index) => ({
    ...SAMPLE,
    serial: `POLE-${index}`,
  }));

  // Each controller comes into range only after the previous one is done.
  const connectToEachSample = async () => {
    bench = createTestBench({samples});
    samples.forEach(({serial}) => bench.bleManager.setInRange(serial, false));
    for (const sample of samples) {
      bench.bleManager.setInRange(sample.serial, true);
      expect(await bench.connect({...sample, timeoutMs: 500})).toHaveProperty(
        'info',
      );
      await bench.manager.disconnect();
      await jest.advanceTimersByTimeAsync(2000);
    }
  };

  test('delays none of 20 controllers in quick succession', async () => {
    await connectToEachSample();
    expect(bench.bleManager.scan.startTimes.length).toBeLessThanOrEqual(10);
  });

  test('keeps the scan running only until another start is allowed', async () => {
    await connectToEachSample();
    await jest.advanceTimersByTimeAsync(31000);
    expect([
      bench.bleManager.scan.isRunning,
      bench.bleManager.countListeners(),
      jest.getTimerCount(),
    ]).toEqual([false, 0, 0]);
  });
});

describe('watchNearby', () => {
  const startWatching = async () => {
    const watcher = {onAdvertisement: jest.fn(), onError: jest.fn()};
    const stop = bench.connector.watchNearby(watcher);
    await jest.advanceTimersByTimeAsync(0);
    return {...watcher, stop};
  };

  test('reports the serial and signal strength', async () => {
    bench.bleManager.setRssi(SAMPLE.serial, -42);
    const {onAdvertisement} = await startWatching();
    expect(onAdvertisement).toHaveBeenCalledWith({
      serial: SAMPLE.serial,
      rssi: -42,
    });
  });

  test('ignores SMP devices whose name is not a serial', async () => {
    bench = createTestBench({samples: [{...SAMPLE, serial: 'Smart watch'}]});
    expect((await startWatching()).onAdvertisement).not.toHaveBeenCalled();
  });

  test('reports that Bluetooth is off, and resumes when it is on', async () => {
    bench.bleManager.setState('PoweredOff');
    const {onAdvertisement, onError} = await startWatching();
    bench.bleManager.setState('PoweredOn');
    await jest.advanceTimersByTimeAsync(0);
    expect(onError.mock.calls.map(([{code}]) => code)).toEqual([
      'bluetoothOff',
    ]);
    expect(onAdvertisement).toHaveBeenCalled();
  });

  test('restarts a scan that ended silently when Bluetooth was toggled', async () => {
    await startWatching();
    bench.bleManager.setState('PoweredOff');
    bench.bleManager.setState('PoweredOn');
    await jest.advanceTimersByTimeAsync(3000);
    expect(bench.bleManager.scan.isRunning).toBe(true);
  });

  test('leaves no scan, listener or timer once stopped', async () => {
    (await startWatching()).stop();
    await jest.advanceTimersByTimeAsync(0);
    expect([
      bench.bleManager.scan.isRunning,
      bench.bleManager.countListeners(),
      jest.getTimerCount(),
    ]).toEqual([false, 0, 0]);
  });
});
