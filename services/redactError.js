const REPORTED_FIELDS = ['source', 'operation', 'method', 'path', 'status', 'code'];
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const STACK_FRAME_PATTERN = /^\s+at /;

function formatField(name, value) {
  const [valueWithoutQuery] = String(value).split('?');
  return `${name}=${valueWithoutQuery.replace(UUID_PATTERN, ':id')}`;
}

/**
 * Returns a copy of `error` that is safe to send to a third party. No pattern recognizes a name or a
 * health value in free text, so the message is replaced by the error's type and the REPORTED_FIELDS
 * of `error` and `attributes`. The stack frames identify the fault.
 */
export function redactError(error, attributes = {}) {
  const { name = 'NonError', message = '', stack = '' } = error instanceof Error ? error : {};
  const fields = { status: error?.status, code: error?.code, ...attributes };
  const summary = REPORTED_FIELDS.filter((field) => fields[field] !== undefined).map((field) =>
    formatField(field, fields[field]),
  );
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error([name, ...summary].join(' '));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}
