import { onTestFinished } from 'vitest';
import type { Environment } from '../../../src/config/environment';
import { createTestApp, type TestApp } from '../../support/test-app';
import { type ServerProcess, startServerProcess } from './server-process';

/** The in-process app arranges and reads data; `startServer` runs the release on the same data. */
export interface Deployment extends TestApp {
  startServer: (settings?: Partial<Environment>) => Promise<ServerProcess>;
}

export async function createDeployment(): Promise<Deployment> {
  // The release uses the system clock, which must accept this app's tokens.
  const testApp = await createTestApp({ now: new Date().toISOString() });
  onTestFinished(testApp.close);
  return {
    ...testApp,
    startServer: (settings) => startServerProcess({ ...testApp.environment, ...settings }),
  };
}
