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
