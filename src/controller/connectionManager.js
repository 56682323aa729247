import {rejectOnAbort, waitForDelay} from './cancellation';
import {createConnection} from './connection';
import {ControllerError, isLinkErrorCode} from './controllerError';
import {runHandshake} from './handshake';
import {createSmpClient} from './smpClient';

const CONNECT_TIMEOUT_MS = 15000;
const RECONNECT_DELAY_MS = 500;

const ignoreEvent = () => {};

const createSnapshot = ({solarLocation, ...values}) => ({
  ...values,
  location: solarLocation && {lat: solarLocation.lat, lon: solarLocation.lon},
});

/** Owns the app's one connection. docs/protocol.md describes its methods. */
export const createConnectionManager = ({clock}) => {
  let connection = null;
  let pendingConnect = null;
  let lastParameters = null;
  let lastClose = Promise.resolve();
  let isPollingEnabled = true;

  const openLink = async ({serial, key, openTransport, onProgress}, signal) => {
    const reportProgress = (step) => {
      if (!signal.aborted) {
        onProgress(step);
      }
    };
    await rejectOnAbort(lastClose, signal);
    const opening = openTransport({serial, signal, onProgress: reportProgress});
    const transport = await rejectOnAbort(opening, signal).catch((error) => {
      // The transport may still open after the signal has aborted.
      opening.then((lateTransport) => lateTransport.close(), ignoreEvent);
      throw error;
    });
    const client = createSmpClient(transport);
    try {
      const readings = await rejectOnAbort(
        runHandshake(client, {serial, key, clock, onProgress: reportProgress}),
        signal,
      );
      return {client, readings};
    } catch (error) {
      lastClose = client.close();
      throw error;
    }
  };

  const openLinkWithRetries = async (parameters, signal) => {
    for (;;) {
      try {
        return await openLink(parameters, signal);
      } catch (error) {
        if (!isLinkErrorCode(error.code)) {
          throw error;
        }
        await waitForDelay(RECONNECT_DELAY_MS, signal);
      }
    }
  };

  const disconnect = () => {
    pendingConnect?.abort();
    pendingConnect = null;
    if (connection !== null) {
      lastClose = connection.close();
      connection = null;
    }
    return lastClose;
  };

  const establishConnection = async (open, timeoutMs = CONNECT_TIMEOUT_MS) => {
    disconnect();
    const parameters = lastParameters;
    const abortController = new AbortController();
    const {signal} = abortController;
    pendingConnect = abortController;
    const timeoutId = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const {client, readings} = await open(parameters, signal);
      if (signal.aborted) {
        lastClose = client.close();
        throw new ControllerError('cancelled', 'The signal was aborted');
      }
      connection = createConnection({
        client,
        clock,
        readings,
        isInitiallyPolling: isPollingEnabled,
        onStatus: parameters.onStatus,
        onLinkLost: () => {
          connection = null;
          parameters.onLinkLost();
        },
      });
      return createSnapshot(readings);
    } catch (error) {
      // disconnect() replaces pendingConnect when it aborts; the timer does not.
      if (signal.aborted && pendingConnect === abortController) {
        const message = `No connection to ${parameters.serial} in ${timeoutMs} ms`;
        throw new ControllerError('connectTimeout', message);
      }
      throw error;
    } finally {
      clearTimeout(timeoutId);
      if (pendingConnect === abortController) {
        pendingConnect = null;
      }
    }
  };

  const connect = ({
    onProgress = ignoreEvent,
    onStatus = ignoreEvent,
    onLinkLost = ignoreEvent,
    timeoutMs,
    ...target
  }) => {
    lastParameters = {...target, onProgress, onStatus, onLinkLost};
    return establishConnection(openLink, timeoutMs);
  };

  const reconnect = async ({timeoutMs} = {}) => {
    if (lastParameters === null) {
      throw new ControllerError('disconnected', 'connect() was never called');
    }
    return establishConnection(openLinkWithRetries, timeoutMs);
  };

  const setPollingEnabled = (isEnabled) => {
    isPollingEnabled = isEnabled;
    connection?.setPollingEnabled(isEnabled);
  };

  const getAvailableConnection = () => {
    if (connection === null) {
      throw new ControllerError('disconnected', 'No controller is connected');
    }
    connection.assertNotExclusive();
    return connection;
  };

  return {
    connect,
    reconnect,
    disconnect,
    setPollingEnabled,
    readSnapshot: async () =>
      createSnapshot(await getAvailableConnection().refreshReadings()),
    setOverride: async (values) => getAvailableConnection().setOverride(values),
    clearOverride: async () => getAvailableConnection().clearOverride(),
    identify: async () => getAvailableConnection().identify(),
    startTimers: async () => getAvailableConnection().startTimers(),
    syncClock: async () => getAvailableConnection().syncClock(),
    writeSettings: async (settings) =>
      getAvailableConnection().writeSettings(settings),
    runExclusive: async (task) => getAvailableConnection().runExclusive(task),
  };
};
