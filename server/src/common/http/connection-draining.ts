import type { Server } from 'node:http';
import type { RequestHandler } from 'express';

/**
 * A closing server waits for its connections, and a proxy that keeps reusing one would postpone
 * the shutdown forever. Once the server stops listening, each response ends its connection.
 */
export function createDrainingMiddleware(server: Server): RequestHandler {
  return (_request, response, next) => {
    if (!server.listening) {
      response.setHeader('Connection', 'close');
    }
    next();
  };
}
