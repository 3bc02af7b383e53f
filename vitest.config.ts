import { defineConfig } from 'vitest/config';

export default defineConfig({
  // The cart's model-based test drives the app's own sync code.
  resolve: { alias: { '@app': `${import.meta.dirname}/App/app` } },
  test: {
    include: ['{packages,dev,e2e}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/app/**'],
    globalSetup: 'dev/testing/vitestSetup.ts',
    // Each worker runs up to two servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    // Tests mock no module, and loading the server again for each file took a quarter of the time.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
