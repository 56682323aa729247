import pLimit from 'p-limit';
import {createCoalescingSender} from './coalescingSender';
import {ControllerError} from './controllerError';
import {readAll, sendStartTimers} from './lightingCommands';
import {createSettingsWriter} from './settingsWriter';
import {COMMANDS} from './smpCommands';
import {createStatusPoller} from './statusPoller';

/**
 * The commands and status polling of one unlocked link. `readings` is
 * readAll's result. `onLinkLost` is called if the link ends without close().
 */
export const createConnection = ({
  client,
  clock,
  readings,
  isInitiallyPolling,
  onStatus,
  onLinkLost,
}) => {
  let settingsWriter = createSettingsWriter({client, clock, readings});
  const poller = createStatusPoller({
    client,
    initialStatus: readings.status,
    onStatus,
    onUnresponsive: client.close,
  });
  let isOpen = true;
  let isPollingEnabled = isInitiallyPolling;
  let isExclusive = false;
  let pendingTaskCount = 0;
  const runInOrder = pLimit(1);

  const updatePolling = () =>
    poller.setEnabled(isOpen && isPollingEnabled && pendingTaskCount === 0);

  const assertNotExclusive = () => {
    if (isExclusive) {
      throw new ControllerError('busy', 'An exclusive task holds the link');
    }
  };

  const runLiveCommand = async (sendCommand) => {
    await sendCommand();
    poller.refreshStatus();
  };

  const overrideSender = createCoalescingSender((payload) =>
    runLiveCommand(() => client.write(COMMANDS.override, payload)),
  );

  /** Runs tasks one after the other, with polling paused. */
  const runTask = async (task) => {
    pendingTaskCount += 1;
    updatePolling();
    // An override that is still waiting must not follow the write that ends it.
    const result = runInOrder(() => overrideSender.waitUntilIdle().then(task));
    try {
      return await result;
    } finally {
      pendingTaskCount -= 1;
      updatePolling();
      poller.refreshStatus();
    }
  };

  const runExclusive = (task) => {
    isExclusive = true;
    return runTask(() => task(client)).finally(() => {
      isExclusive = false;
    });
  };

  const refreshReadings = async () => {
    const newReadings = await readAll(client, clock);
    settingsWriter = createSettingsWriter({
      client,
      clock,
      readings: newReadings,
    });
    return newReadings;
  };

  const close = () => {
    isOpen = false;
    updatePolling();
    return client.close();
  };

  client.waitUntilClosed().then(() => {
    if (isOpen) {
      close();
      onLinkLost();
    }
  });
  updatePolling();

  return {
    close,
    assertNotExclusive,
    setPollingEnabled: (isEnabled) => {
      isPollingEnabled = isEnabled;
      updatePolling();
      poller.refreshStatus();
    },
    setOverride: ({level, cctK = null, fadeS}) =>
      overrideSender.sendLatest({level, cctK, fadeS}),
    clearOverride: () => overrideSender.sendLatest({}),
    identify: () => runLiveCommand(() => client.write(COMMANDS.identify, {})),
    startTimers: () => runLiveCommand(() => sendStartTimers(client)),
    refreshReadings: () => runTask(refreshReadings),
    syncClock: () => runTask(() => settingsWriter.syncClock()),
    writeSettings: ({config, location = null}) =>
      runTask(() => settingsWriter.writeSettings({config, location})),
    runExclusive,
  };
};
