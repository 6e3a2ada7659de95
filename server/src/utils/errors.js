/** An expected refusal. `reason` is shown to the member verbatim. */
export class ApiError extends Error {
  constructor(status, code, reason, fieldErrors) {
    super(reason);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class InvalidInputError extends ApiError {
  /** @param fieldErrors Messages by field name; the first is also the reason. */
  constructor(fieldErrors) {
    super(400, 'invalid_input', Object.values(fieldErrors)[0], fieldErrors);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, reason) {
    super(401, code, reason);
  }
}

/** Also covers a record that belongs to someone else, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `${resourceName} not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, reason) {
    super(409, code, reason);
  }
}
