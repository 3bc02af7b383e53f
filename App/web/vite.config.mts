import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

import { checkTranslations } from './build/checkTranslations.mts';
import { createWebConfig } from './build/createWebConfig.mts';
import { generateServiceWorker } from './build/generateServiceWorker.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    root: import.meta.dirname,
    plugins: [
      checkTranslations(),
      generateServiceWorker(),
      compression({ include: /\.(js|css|svg)$/ }),
    ],
    build: { outDir: '../dist/web' },
  }),
);
