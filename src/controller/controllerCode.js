import {v5 as createUuidV5} from 'uuid';

// Changing this namespace changes every device id, local and shared.
const DEVICE_ID_NAMESPACE = '6f1d3c52-8a47-4e0b-9b5e-2c7d41f0a9e3';
const MAX_TEXT_LENGTH = 256;

// Matched before toUpperCase(), which maps some non-ASCII letters to ASCII.
const CODE_PATTERN = /^POLELUX:1:([^:\s]+):([^:]+)$/i;
const SERIAL_PATTERN = /^[A-Z0-9-]{4,20}$/i;
const KEY_PATTERN = /^[0-9A-TV-Z]{16}$/i;

const trimInput = (text) => {
  const trimmedText = typeof text === 'string' ? text.trim() : '';
  return trimmedText.length <= MAX_TEXT_LENGTH ? trimmedText : '';
};

/** Returns the serial in upper case, or null if `text` is not a serial. */
export const parseSerial = (text) => {
  const serial = trimInput(text);
  return SERIAL_PATTERN.test(serial) ? serial.toUpperCase() : null;
};

/** Returns 16 canonical Crockford base32 characters, or null. */
export const parseKey = (text) => {
  const key = trimInput(text).replace(/[\s-]/g, '');
  if (!KEY_PATTERN.test(key)) {
    return null;
  }
  return key.toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
};

/** Parses `POLELUX:1:<serial>:<key>`. Returns null for any other text. */
export const parseControllerCode = (text) => {
  const match = CODE_PATTERN.exec(trimInput(text));
  if (match === null) {
    return null;
  }
  const serial = parseSerial(match[1]);
  const key = parseKey(match[2]);
  return serial !== null && key !== null ? {serial, key} : null;
};

/** Derives the same UUID from a canonical serial on every phone. */
export const getDeviceId = (serial) =>
  createUuidV5(serial, DEVICE_ID_NAMESPACE);
