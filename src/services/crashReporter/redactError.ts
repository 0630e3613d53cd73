/** An error's name or code, such as `TypeError` or `auth/network-request-failed`. */
const IDENTIFIER_PATTERN = /^[\w-]{1,48}(\/[a-z-]{1,48})?$/;
const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Copies an error with its name, code and stack frames only. The message is dropped, because it
 * can quote an ID, an address, a path or the user's text.
 */
export function redactError(error: unknown, context: string) {
  const {name, code, errorCode, message, stack} = Object(error) as Record<string, unknown>;
  const identifiers = [name, code ?? errorCode]
    .map(value => String(value ?? ''))
    .filter(value => IDENTIFIER_PATTERN.test(value));
  const redactedError = new Error([context, ...identifiers].join(' '));
  if (typeof stack === 'string') {
    const frames = stack
      .replace(String(message), '')
      .split('\n')
      .filter(line => STACK_FRAME_PATTERN.test(line));
    redactedError.stack = [`Error: ${redactedError.message}`, ...frames].join('\n');
  }
  return redactedError;
}
