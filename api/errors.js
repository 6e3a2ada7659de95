export const OFFLINE_MESSAGE = "You're offline.";
const UNREACHABLE_MESSAGE = "We couldn't reach Pedalume. Check your connection and try again.";
const TIMEOUT_MESSAGE = 'Pedalume is taking too long to answer. Try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again in a moment.';

/** The server answered with an error. `reason` is text for the member, and null when the body had none. */
export class ApiError extends Error {
  constructor({ status, code, reason = null, fieldErrors = {} }) {
    super(`The server answered with status ${status} (${code}).`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.reason = reason;
    this.fieldErrors = fieldErrors;
  }
}

/** No complete response arrived. `code` is 'offline', 'unreachable' or 'timeout'. */
export class NetworkError extends Error {
  constructor(code, options) {
    super(`The request got no response (${code}).`, options);
    this.name = 'NetworkError';
    this.code = code;
  }
}

const NETWORK_MESSAGES = {
  offline: OFFLINE_MESSAGE,
  unreachable: UNREACHABLE_MESSAGE,
  timeout: TIMEOUT_MESSAGE,
};

/** Returns the text that a member sees for any thrown value. */
export function getErrorMessage(error) {
  if (error instanceof NetworkError) return NETWORK_MESSAGES[error.code];
  if (error instanceof ApiError && error.reason) return error.reason;
  return UNEXPECTED_MESSAGE;
}
