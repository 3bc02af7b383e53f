import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

// Workspace packages ship as TypeScript, so they are inlined; the rest load from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  external: Object.keys(manifest.dependencies).filter(
    name => !name.startsWith('@avdar/'),
  ),
  platform: 'node',
  target: 'node20',
  format: 'esm',
  charset: 'utf8',
  sourcemap: true,
  logLevel: 'info',
});
