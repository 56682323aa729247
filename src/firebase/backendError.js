/**
 * `code` is 'unavailable' (no network, a timeout or a server fault: retry later),
 * 'refused' (a retry would fail again), 'wrongCredentials', 'tooManyAttempts',
 * 'accountDisabled', 'notStaff', 'sessionExpired' or 'malformedReply'.
 */
export class BackendError extends Error {
  constructor(code, message = code) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}
