import { isDatabaseUnavailable } from '../../database/unavailability.js';
import { RateLimitError } from '../../services/accounts/rateLimits.js';
import { ApiError, InvalidInputError } from '../../utils/errors.js';

const MAX_FIELD_ERROR_COUNT = 10;
const CODES_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'too_large',
  415: 'unsupported_media_type',
};

function convertValidationError({ errors }) {
  // A client chooses the names, which may be those of inherited properties, such as "constructor".
  const fieldErrors = Object.create(null);
  for (const { path, message } of errors.slice(0, MAX_FIELD_ERROR_COUNT)) {
    // The path is like "/body/samples/0/t" or "/query/from".
    const fieldName = path.split('/').slice(2).join('.') || 'body';
    fieldErrors[fieldName] ??= `${fieldName} ${message}`;
  }
  return new InvalidInputError(fieldErrors);
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 400 && error.errors) return convertValidationError(error);
  // The parser's own message quotes the body, which may hold a password.
  if (error.type === 'entity.parse.failed') return new InvalidInputError({ body: 'body must be valid JSON' });
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'too_large', `body must be at most ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, CODES_BY_STATUS[error.status] ?? 'invalid_input', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'unavailable', 'Pedalume is briefly unavailable. Please try again.');
  }
  return new ApiError(500, 'internal_error', 'Something went wrong. Please try again.');
}

export function handleError(error, request, response, next) {
  // The client closed the connection during a streamed response.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') return;
  if (response.headersSent) return next(error);
  const { status, code, message, fieldErrors } = convertToApiError(error);
  // pino-http adds `response.err` to the request's log entry.
  if (status >= 500) response.err = error;
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
  response
    .status(status)
    .json(fieldErrors ? { code, reason: message, fieldErrors } : { code, reason: message });
}
