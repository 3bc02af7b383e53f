import path from 'node:path';

import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

import { APP_DIRECTORY } from './importAppModule.mts';
import { subsetFonts } from './subsetFonts.mts';
import { transformWorklets } from './transformWorklets.mts';

const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** The Vite configuration that the production and dev entry points share. */
export function createWebConfig(mode: string): UserConfig {
  // Globals that Metro provides and React Native libraries expect.
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    define,
    publicDir: path.join(APP_DIRECTORY, '../assets'),
    resolve: {
      alias: [
        { find: '@app', replacement: APP_DIRECTORY },
        { find: /^react-native$/, replacement: 'react-native-web' },
      ],
      extensions: EXTENSIONS,
    },
    plugins: [react(), transformWorklets(/\.(js|tsx?)$/), subsetFonts()],
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [transformWorklets(/\.js$/)],
      },
    },
    build: {
      emptyOutDir: true,
      // The Content-Security-Policy allows no `data:` fonts.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 2000,
      reportCompressedSize: false,
    },
  };
}
