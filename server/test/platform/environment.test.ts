import { describe, expect, it } from 'vitest';
import { readEnvironment } from '../../src/config/environment';

const VALID_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/eixim',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'Eixim <hola@example.com>',
  MEDIA_DIRECTORY: '/var/lib/eixim/media',
  PUBLIC_URL: 'https://api.example.com',
};

describe('readEnvironment', () => {
  it.each([
    ['PORT', '8080', 8080],
    ['PORT', '', 3000],
    ['PUBLIC_URL', 'https://example.com/api/', 'https://example.com/api'],
    ['MEDIA_DIRECTORY', 'media', `${process.cwd()}/media`],
  ])('reads %s=%j', (name, value, expected) => {
    expect(readEnvironment({ ...VALID_VARIABLES, [name]: value })).toHaveProperty(name, expected);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/eixim'],
    ['JWT_SECRET', 'short'],
    ['SMTP_URL', 'smtp.example.com'],
    ['MAIL_FROM', 'Eixim'],
    ['PUBLIC_URL', 'api.example.com'],
    ['PORT', 'http'],
    ['LOG_LEVEL', 'loud'],
    ['TRUST_PROXY', 'true'],
  ])('rejects %s=%j and names the variable', (name, value) => {
    expect(() => readEnvironment({ ...VALID_VARIABLES, [name]: value })).toThrow(name);
  });
});
