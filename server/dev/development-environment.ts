import { join } from 'node:path';
import { type Environment, readEnvironment } from '../src/config/environment';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://eixim:eixim@localhost:5432/eixim';

/** `variables` override the development defaults. */
export function createDevelopmentEnvironment(variables: NodeJS.ProcessEnv = {}): Environment {
  const environment = readEnvironment({
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    JWT_SECRET: 'development-secret-never-used-in-production',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Eixim <hola@example.com>',
    MEDIA_DIRECTORY: join(__dirname, '../.dev/media'),
    PUBLIC_URL: 'http://unused.invalid',
    LOG_LEVEL: 'warn',
    ...variables,
  });
  // Root-relative media URLs work from whichever address a browser or phone reaches this server.
  return { ...environment, PUBLIC_URL: '' };
}
