import {IMAGE_RESULT_CODES} from '../src/controller/firmware/imageCommands';
import {COMMANDS, GROUPS, RESULT_CODES} from '../src/controller/smpCommands';
import {decodeFrame, OPERATIONS} from '../src/controller/smpFrame';
import {encodeReply} from '../src/simulator/commandDispatch';

/** The faults that affect connecting and writing settings. */
export const LINK_FAULTS = {
  gatt133: 'Every other connection attempt fails (GATT 133)',
  slowNotifications: 'The first replies of a link are lost',
  hangingWrites: 'Writes never finish',
  dropReplies: 'Replies are lost',
  delayReplies: 'Replies arrive 1 s late',
  lateReplies: 'Replies arrive after the timeout',
  duplicateReplies: 'Replies arrive twice',
  truncateReplies: 'Replies are cut short',
  corruptReadBack: 'The config read-back differs',
  disconnectOnWrite: 'The link drops during a config write',
  disconnectAfterWrite: 'The link drops before the read-back',
  failStartTimers: 'The start-timers command is refused',
};

/** The faults that FakeBleManager can inject, with their labels in the preview. */
export const FAULTS = {
  ...LINK_FAULTS,
  flashError: 'Firmware: a flash write fails',
  disconnectOnUpload: 'Firmware: the link drops during the upload',
  disconnectOnReset: 'Firmware: the link drops before each reset',
  imageDoesNotBoot: 'Firmware: the new image does not boot',
};

export const REPLY_DELAYS_MS = {delayReplies: 1000, lateReplies: 6000};

export const isFrame = (frame, operation, {group, command}) =>
  frame.operation === operation &&
  frame.group === group &&
  frame.command === command;

const UPLOAD_FAULT_OFFSET = 8000;

export const isWriteOf = (request, command) =>
  isFrame(request, OPERATIONS.write, command);

const isFaultyChunk = (request) =>
  isWriteOf(request, COMMANDS.imageUpload) &&
  request.payload.off >= UPLOAD_FAULT_OFFSET;

/** True if the link drops in place of delivering `request`. */
export const isDisconnectDue = (fault, request) =>
  (fault === 'disconnectOnWrite' && isWriteOf(request, COMMANDS.config)) ||
  (fault === 'disconnectOnReset' && isWriteOf(request, COMMANDS.reset)) ||
  (fault === 'disconnectOnUpload' && isFaultyChunk(request));

/** Returns the error payload that answers `request` under `fault`, or null. */
export const getRefusal = (fault, request) => {
  if (fault === 'failStartTimers' && isWriteOf(request, COMMANDS.startTimers)) {
    return {rc: RESULT_CODES.badState};
  }
  if (fault === 'flashError' && isFaultyChunk(request)) {
    return {err: {group: GROUPS.image, rc: IMAGE_RESULT_CODES.writeFailed}};
  }
  return null;
};

const corruptConfigReply = (bytes) => {
  const frame = decodeFrame(bytes);
  if (!isFrame(frame, OPERATIONS.readResponse, COMMANDS.config)) {
    return bytes;
  }
  const {start} = frame.payload;
  return encodeReply(
    {...frame, operation: OPERATIONS.read},
    {...frame.payload, start: {...start, level: (start.level + 1) % 101}},
  );
};

/** Returns the frames that the phone receives in place of the reply `bytes`. */
export const applyReplyFault = (
  fault,
  bytes,
  {replyIndex, isConfigWritten},
) => {
  switch (fault) {
    case 'dropReplies':
      return [];
    case 'slowNotifications':
      return replyIndex < 2 ? [] : [bytes];
    case 'duplicateReplies':
      return [bytes, bytes];
    case 'truncateReplies':
      return [bytes.subarray(0, -1)];
    case 'corruptReadBack':
      return [isConfigWritten ? corruptConfigReply(bytes) : bytes];
    default:
      return [bytes];
  }
};
