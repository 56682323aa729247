import {encode} from 'cborg';
import {concatBytes} from '@noble/hashes/utils.js';
import {RESULT_CODES} from '../controller/smpCommands';
import {
  encodeFrame,
  getResponseOperation,
  OPERATIONS,
} from '../controller/smpFrame';

const HANDLER_NAMES = {[OPERATIONS.read]: 'read', [OPERATIONS.write]: 'write'};

const CBOR_INDEFINITE_ARRAY = Uint8Array.of(0x9f);
const CBOR_INDEFINITE_MAP = Uint8Array.of(0xbf);
const CBOR_BREAK = Uint8Array.of(0xff);

/** CBOR as Zephyr writes it: keys in insertion order, lengths indefinite. */
const encodeIndefinite = (value) => {
  if (
    value === null ||
    typeof value !== 'object' ||
    ArrayBuffer.isView(value)
  ) {
    return encode(value);
  }
  const [start, items] = Array.isArray(value)
    ? [CBOR_INDEFINITE_ARRAY, value]
    : [CBOR_INDEFINITE_MAP, Object.entries(value).flat()];
  return concatBytes(start, ...items.map(encodeIndefinite), CBOR_BREAK);
};

export const isRequest = ({operation}) => operation in HANDLER_NAMES;

export const encodeReply = (request, payload) =>
  encodeFrame(
    {...request, operation: getResponseOperation(request.operation), payload},
    encodeIndefinite,
  );

/**
 * Runs `request` against a command table and resolves to the reply's payload.
 *
 * An entry is `{group, command, read?, write?, schema?, isPublic?}`. A handler
 * receives `(payload, session)` and returns the reply's payload, or nothing for
 * an empty one. `schema` validates the payload of a write. Only public commands
 * run before `session.isUnlocked`.
 */
export const dispatchRequest = async (commandTable, request, session) => {
  const entry = commandTable.find(
    ({group, command}) =>
      group === request.group && command === request.command,
  );
  if (!session.isUnlocked && !entry?.isPublic) {
    return {rc: RESULT_CODES.accessDenied};
  }
  const handler = entry?.[HANDLER_NAMES[request.operation]];
  if (handler === undefined) {
    return {rc: RESULT_CODES.unsupported};
  }
  let {payload} = request;
  if (request.operation === OPERATIONS.write && entry.schema) {
    const result = entry.schema.safeParse(payload);
    if (!result.success) {
      return {rc: RESULT_CODES.invalid};
    }
    payload = result.data;
  }
  return (await handler(payload, session)) ?? {};
};
