import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // SWC emits the decorator metadata that NestJS needs for injection and validation.
  plugins: [swc.vite({ module: { type: 'es6' } })],
  test: {
    setupFiles: ['test/support/setup.ts'],
    // Each file starts its own app on its own database, so a worker loads the modules only once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'api',
          include: ['{src,test}/**/*.test.ts'],
          exclude: ['test/resilience'],
          globalSetup: ['test/support/global-setup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'resilience',
          include: ['test/resilience/**/*.test.ts'],
          globalSetup: ['test/support/global-setup.ts', 'test/resilience/support/build-release.ts'],
        },
      },
    ],
  },
});
