import type { IncomingMessage, ServerResponse } from 'node:http';
import type { LevelWithSilent } from 'pino';
import type { Options } from 'pino-http';

interface RoutedRequest extends IncomingMessage {
  route?: { path: string };
}

// "/" is excluded so that scoped package paths in stack traces stay readable.
const EMAIL_PATTERN = /[^\s<>()/]+@[^\s<>()/]+/g;

/**
 * Keeps only the code and the stack. Other properties can hold user data (`detail` in pg,
 * `rejected` in nodemailer), and SMTP servers repeat the recipient in their messages.
 */
function serializeError(error: NodeJS.ErrnoException): object {
  return { code: error.code, stack: error.stack?.replace(EMAIL_PATTERN, '[email]') };
}

/**
 * Logs the route pattern instead of the URL, and no header, body or client address: URLs carry
 * positions, search text and device tokens.
 */
export function createLoggerOptions(level: LevelWithSilent): Options {
  function describeRequest(
    request: RoutedRequest,
    _response: ServerResponse,
    fields: object,
  ): object {
    return { route: request.route?.path, ...fields };
  }

  return {
    level,
    wrapSerializers: false,
    serializers: {
      req: ({ method }: IncomingMessage) => ({ method }),
      res: ({ statusCode }: ServerResponse) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields: object) =>
      describeRequest(request, response, fields),
  };
}
