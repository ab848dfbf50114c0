import { constants as zlibConstants } from 'node:zlib';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression, { type CompressionOptions } from 'compression';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { pinoHttp } from 'pino-http';
import { type AppDependencies, AppModule } from './app.module';
import { createDrainingMiddleware } from './common/http/connection-draining';
import { createLoggerOptions } from './common/http/logger-options';
import { LIMITS } from './common/limits';

const COMPRESSION_CHUNK_BYTES = 64 * 1024;

// These levels take half the CPU time of the defaults, for about 5% more bytes in a page of plans.
const COMPRESSION_OPTIONS: CompressionOptions = {
  level: 2,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
  },
};

/** Express reads a number as a proxy count and a string as a list of subnets. */
function parseTrustProxy(setting: string = '0'): number | string {
  return /^\d+$/.test(setting) ? Number(setting) : setting;
}

/** Builds the application with all of its middleware. The caller starts listening. */
export async function createApp(dependencies: AppDependencies): Promise<NestExpressApplication> {
  const { environment } = dependencies;
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(dependencies), {
    abortOnError: false,
    bodyParser: false,
    bufferLogs: true,
  });
  app.useLogger(app.get(Logger));
  app.flushLogs();
  app.set('trust proxy', parseTrustProxy(environment.TRUST_PROXY));
  app.use(pinoHttp(createLoggerOptions(environment.LOG_LEVEL)));
  app.use(createDrainingMiddleware(app.getHttpServer()));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression(COMPRESSION_OPTIONS));
  app.useBodyParser('json', { limit: LIMITS.jsonBodyBytes });
  return app;
}
