import { setTimeout as sleep } from 'node:timers/promises';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 250;

/**
 * Returns a function that resolves once no API request is being handled. It polls `writableEnded`,
 * because a handler keeps running after its client aborts, and no event reports its end then.
 */
export function trackRequests(app: NestExpressApplication): () => Promise<void> {
  let responses: Response[] = [];

  function listPendingResponses(): Response[] {
    return responses.filter((response) => !response.writableEnded);
  }

  app.use((request: Request, response: Response, next: NextFunction) => {
    if (!request.path.startsWith('/test-control/')) {
      responses = [...listPendingResponses(), response];
    }
    next();
  });

  return async () => {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      await sleep(POLL_INTERVAL_MS);
      if (listPendingResponses().length === 0) {
        break;
      }
    }
    // An aborted upload or download never ends its response.
    responses = [];
  };
}
