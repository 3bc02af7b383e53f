import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import middie from '@fastify/middie';
import { build, createServer, type ViteDevServer } from 'vite';

import type { Website } from '@avdar/server';

const CONFIG_FILE = path.join(import.meta.dirname, '../app/vite.config.ts');

async function startVite(): Promise<ViteDevServer> {
  // Fastify answers every upgrade request on its own port, so hot reloading needs another.
  const reloadServer = createHttpServer().listen(0, '127.0.0.1').unref();
  await once(reloadServer, 'listening');
  const clientPort = (reloadServer.address() as AddressInfo).port;
  return createServer({
    configFile: CONFIG_FILE,
    appType: 'custom',
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { server: reloadServer, clientPort } },
  });
}

/** Serves the website's dev entry point from source, with hot reloading. */
export function createViteWebsite(): Website {
  let vitePromise: Promise<ViteDevServer> | undefined;
  const getVite = (): Promise<ViteDevServer> => (vitePromise ??= startVite());
  return {
    async register(scope) {
      await scope.register(middie);
      scope.use((request, response, next) => {
        getVite().then(vite => vite.middlewares(request, response, next), next);
      });
      // Bundling the dependencies blocks the event loop, which could time out the server's first connections.
      scope.addHook('onListen', async () => void (await getVite()));
      scope.addHook('onClose', async () => (await vitePromise)?.close());
    },
    async getHtml(url) {
      const vite = await getVite();
      const template = await readFile(
        path.join(vite.config.root, 'index.html'),
        'utf8',
      );
      return vite.transformIndexHtml('/index.html', template, url);
    },
  };
}

/** Builds the website's dev entry point, for browser tests and benchmarks. */
export async function buildDevWebsite(outputDirectory: string): Promise<void> {
  await build({
    configFile: CONFIG_FILE,
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}
