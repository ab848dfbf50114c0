import type { NestExpressApplication } from '@nestjs/platform-express';
import type { AppDependencies } from '../src/app.module';
import { createApp } from '../src/create-app';

/** The application with CORS, which only the app's browser preview needs. */
export async function createCrossOriginApp(
  dependencies: AppDependencies,
): Promise<NestExpressApplication> {
  const app = await createApp(dependencies);
  app.enableCors({ exposedHeaders: ['Retry-After'], maxAge: 3600 });
  return app;
}
