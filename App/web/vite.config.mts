import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

import { createWebConfig } from './build/createWebConfig.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    root: import.meta.dirname,
    plugins: [compression({ include: /\.(js|css|svg)$/ })],
    build: { outDir: '../dist/web' },
  }),
);
