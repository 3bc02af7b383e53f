import path from 'node:path';

import { defineConfig, mergeConfig } from 'vite';

import { createWebConfig } from '../../App/web/build/createWebConfig.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    root: path.join(import.meta.dirname, 'web'),
    server: { warmup: { clientFiles: ['./styles.css', './main.tsx'] } },
  }),
);
