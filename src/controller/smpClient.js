import * as z from 'zod/mini';
import {ControllerError} from './controllerError';
import {createFrameReassembler} from './frameReassembler';
import {createSequencePool} from './sequencePool';
import {COMMANDS} from './smpCommands';
import {
  encodeFrame,
  getResponseOperation,
  OPERATIONS,
  splitFrame,
} from './smpFrame';
import {assertSuccess, parsePayload} from './smpReply';

export const DEFAULT_TIMEOUT_MS = 5000;
const MAX_REPLY_SIZE = 8192;
// Zephyr's defaults. They apply until readBufferParameters() has succeeded.
const DEFAULT_BUFFER_PARAMETERS = {bufferSize: 384, bufferCount: 4};

const parametersSchema = z.object({
  buf_size: z.int().check(z.positive()),
  buf_count: z.int().check(z.positive()),
});

const describeRequest = ({group, command}) =>
  `Group ${group} command ${command}`;

const createDisconnectedError = (cause) =>
  new ControllerError('disconnected', 'The link is closed', {cause});

/**
 * An SMP client for any command group. `transport` is `{packetSize,
 * write(packet), subscribe({onPacket, onClose}), close()}`.
 *
 * `read(command, options)` and `write(command, payload, options)` take an entry
 * of COMMANDS and `{schema, timeoutMs}`, and resolve to the reply's payload.
 * Requests are sent in call order, up to `bufferCount - 1` at a time. A timeout
 * starts when its request leaves the queue.
 */
export const createSmpClient = (transport) => {
  const queuedRequests = [];
  const sentRequests = new Map();
  const sequencePool = createSequencePool();
  let bufferParameters = DEFAULT_BUFFER_PARAMETERS;
  let lastTransmission = Promise.resolve();
  let isClosed = false;
  let resolveClosed;
  const closed = new Promise((resolve) => {
    resolveClosed = resolve;
  });

  const getMaxInFlight = () => Math.max(1, bufferParameters.bufferCount - 1);

  const close = (cause) => {
    if (!isClosed) {
      isClosed = true;
      for (const request of [...sentRequests.values(), ...queuedRequests]) {
        clearTimeout(request.timeoutId);
        request.reject(createDisconnectedError(cause));
      }
      sentRequests.clear();
      queuedRequests.length = 0;
      resolveClosed(transport.close());
    }
    return closed;
  };

  const removeRequest = (request) => {
    clearTimeout(request.timeoutId);
    sentRequests.delete(request.sequence);
    sendQueuedRequests();
  };

  // The sequence number stays reserved, because a reply may still arrive.
  const abandonRequest = (request, error) => {
    reassembler.discardPartialFrame();
    request.reject(error);
    removeRequest(request);
  };

  const handleFrame = (frame) => {
    const request = sentRequests.get(frame.sequence);
    if (request === undefined) {
      return; // A late or duplicate reply.
    }
    if (
      frame.operation !== getResponseOperation(request.operation) ||
      frame.group !== request.group ||
      frame.command !== request.command
    ) {
      const message = `${describeRequest(request)} got another command's reply`;
      abandonRequest(request, new ControllerError('malformedReply', message));
      return;
    }
    sequencePool.releaseSequence(request.sequence);
    request.resolve(frame);
    removeRequest(request);
  };

  const reassembler = createFrameReassembler({
    maxFrameSize: MAX_REPLY_SIZE,
    onFrame: handleFrame,
    onError: (error, {sequence}) => {
      if (sentRequests.has(sequence)) {
        abandonRequest(sentRequests.get(sequence), error);
      }
    },
  });

  const transmitRequest = async (request, bytes) => {
    // A request that has already failed must not take effect afterwards.
    if (sentRequests.get(request.sequence) !== request) {
      return;
    }
    for (const packet of splitFrame(bytes, transport.packetSize)) {
      await transport.write(packet);
    }
  };

  const sendRequest = (request) => {
    const bytes = encodeFrame(request);
    if (bytes.length > bufferParameters.bufferSize) {
      throw new ControllerError(
        'unsupportedController',
        `Frame size ${bytes.length} exceeds buf_size ${bufferParameters.bufferSize}`,
      );
    }
    if (sentRequests.size === 0) {
      reassembler.discardPartialFrame();
    }
    sentRequests.set(request.sequence, request);
    request.timeoutId = setTimeout(() => {
      const message = `${describeRequest(request)} got no reply in ${request.timeoutMs} ms`;
      abandonRequest(request, new ControllerError('timeout', message));
    }, request.timeoutMs);
    // A failed write leaves part of a frame in the controller, so it closes
    // the link.
    lastTransmission = lastTransmission
      .then(() => transmitRequest(request, bytes))
      .catch(close);
  };

  const sendQueuedRequests = () => {
    while (queuedRequests.length > 0 && sentRequests.size < getMaxInFlight()) {
      const sequence = sequencePool.reserveSequence();
      if (sequence === null) {
        close(new Error('All sequence numbers belong to failed requests'));
        return;
      }
      const request = {...queuedRequests.shift(), sequence};
      try {
        sendRequest(request);
      } catch (error) {
        sequencePool.releaseSequence(sequence);
        request.reject(error);
      }
    }
  };

  const runRequest = async (
    fields,
    {schema, timeoutMs = DEFAULT_TIMEOUT_MS} = {},
  ) => {
    if (isClosed) {
      throw createDisconnectedError();
    }
    const frame = await new Promise((resolve, reject) => {
      queuedRequests.push({...fields, timeoutMs, resolve, reject});
      sendQueuedRequests();
    });
    assertSuccess(frame);
    return schema ? parsePayload(frame.payload, schema) : frame.payload;
  };

  const read = (command, options) =>
    runRequest({...command, operation: OPERATIONS.read, payload: {}}, options);

  const write = (command, payload, options) =>
    runRequest({...command, operation: OPERATIONS.write, payload}, options);

  const readBufferParameters = async (options) => {
    const reply = await read(COMMANDS.parameters, {
      ...options,
      schema: parametersSchema,
    });
    bufferParameters = {
      bufferSize: reply.buf_size,
      bufferCount: reply.buf_count,
    };
    return bufferParameters;
  };

  transport.subscribe({onPacket: reassembler.addPacket, onClose: close});

  return {
    packetSize: transport.packetSize,
    read,
    write,
    readBufferParameters,
    getBufferParameters: () => bufferParameters,
    getMaxInFlight,
    close: () => close(),
    /** Resolves when either side has closed the link. */
    waitUntilClosed: () => closed,
  };
};
