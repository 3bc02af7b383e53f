import { defineConfig } from 'vitest/config';

// `npm run build:phone`. With an empty Metro cache, Babel transforms about 2,500 modules.
export default defineConfig({
  root: import.meta.dirname,
  test: { include: ['*.check.ts'], testTimeout: 600_000, hookTimeout: 600_000 },
});
