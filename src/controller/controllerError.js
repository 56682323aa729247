/**
 * A failure of the link or the controller. The UI maps `code` to text;
 * docs/protocol.md lists the codes. A 'rejected' error carries the reply's
 * `rc`, and its `group` unless `rc` is a general SMP code.
 */
export class ControllerError extends Error {
  constructor(code, message = code, {group = null, rc = null, cause} = {}) {
    super(message, {cause});
    this.name = 'ControllerError';
    this.code = code;
    this.group = group;
    this.rc = rc;
  }
}

const LINK_ERROR_CODES = ['disconnected', 'timeout', 'malformedReply'];

/** True if a request got no usable reply, so it may still have been applied. */
export const isLinkErrorCode = (code) => LINK_ERROR_CODES.includes(code);
