import { createDevelopmentEnvironment } from '../../dev/development-environment';
import type { Environment } from '../../src/config/environment';

type TestSettings = Pick<Environment, 'DATABASE_URL' | 'MEDIA_DIRECTORY'> & Partial<Environment>;

// Every test client has the loopback address, so they would share the per-address limits.
const UNREACHABLE_LIMIT = 1_000_000;

export function createTestEnvironment(settings: TestSettings): Environment {
  return {
    ...createDevelopmentEnvironment({ LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'error' }),
    HOST: '127.0.0.1',
    PORT: 0,
    WRITES_PER_ADDRESS_PER_MINUTE: UNREACHABLE_LIMIT,
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: UNREACHABLE_LIMIT,
    ...settings,
  };
}
