import {ControllerError} from './controllerError';
import {readAll} from './lightingCommands';
import {challengeSchema, computeUnlockHmac} from './lightingMessages';
import {COMMANDS, RESULT_CODES} from './smpCommands';

const MIN_BUFFER_SIZE = 2048;
// Notifications may not be enabled yet when the first requests are answered.
const FIRST_REQUEST_TIMEOUTS_MS = [500, 1500, 4000];

/** Replaces a 'rejected' error with result code `rc` by a more specific one. */
const mapRejection = (promise, rc, code) =>
  promise.catch((cause) => {
    throw cause.code === 'rejected' && cause.group === null && cause.rc === rc
      ? new ControllerError(code, cause.message, {cause})
      : cause;
  });

const readParametersAndChallenge = async (client, attemptIndex = 0) => {
  const timeoutMs = FIRST_REQUEST_TIMEOUTS_MS[attemptIndex];
  try {
    return await Promise.all([
      client.readBufferParameters({timeoutMs}),
      client.read(COMMANDS.challenge, {schema: challengeSchema, timeoutMs}),
    ]);
  } catch (error) {
    const isLastAttempt = attemptIndex === FIRST_REQUEST_TIMEOUTS_MS.length - 1;
    if (error.code !== 'timeout' || isLastAttempt) {
      throw error;
    }
    return readParametersAndChallenge(client, attemptIndex + 1);
  }
};

/** Checks that the peer is the lighting controller `serial`. Returns its nonce. */
const identifyController = async (client, serial) => {
  const [{bufferSize}, challenge] = await mapRejection(
    readParametersAndChallenge(client),
    RESULT_CODES.unsupported,
    'unsupportedController',
  );
  if (challenge.serial !== serial) {
    throw new ControllerError(
      'wrongSerial',
      `Expected serial ${serial}, received ${challenge.serial}`,
    );
  }
  if (bufferSize < MIN_BUFFER_SIZE) {
    throw new ControllerError(
      'unsupportedController',
      `buf_size ${bufferSize} is below the required ${MIN_BUFFER_SIZE}`,
    );
  }
  return challenge.nonce;
};

/**
 * Unlocks the controller and resolves to readAll's result. The controller handles
 * requests in order, so the reads are pipelined behind the unlock.
 */
export const runHandshake = async (
  client,
  {serial, key, clock, onProgress},
) => {
  onProgress('unlocking');
  const nonce = await identifyController(client, serial);
  const unlockReply = mapRejection(
    client.write(COMMANDS.unlock, {hmac: computeUnlockHmac(key, nonce)}),
    RESULT_CODES.accessDenied,
    'wrongKey',
  );
  const readings = readAll(client, clock);
  // A failed unlock fails the reads too, and its error is the one to report.
  readings.catch(() => {});
  await unlockReply;
  onProgress('reading');
  return readings;
};
