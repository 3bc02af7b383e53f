import { readFile } from 'node:fs/promises';
import path from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

import { ConfigurationError } from '@avdar/database';

import type { Website } from './pages';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: ["'self'"],
  scriptSrc: ["'self'"],
  // react-native-web creates its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  // data: is the payment QR code, blob: a file picked for a post, and qpay.mn the bank logos.
  imgSrc: ["'self'", 'data:', 'blob:', 'https://qpay.mn', 'https://*.qpay.mn'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:'],
};

/** Serves the output of the Vite build in `directory`. */
export function createBuiltWebsite(directory: string): Website {
  let html = '';
  return {
    async register(scope) {
      html = await readFile(path.join(directory, 'index.html'), 'utf8').catch(
        () => {
          throw new ConfigurationError(
            `No website in ${directory}. Run "npm run build".`,
          );
        },
      );
      await scope.register(helmet, {
        contentSecurityPolicy: {
          useDefaults: false,
          directives: CONTENT_SECURITY_POLICY,
        },
      });
      await scope.register(fastifyStatic, {
        root: path.join(directory, 'assets'),
        prefix: '/assets/',
        preCompressed: true,
        maxAge: '1y',
        immutable: true,
      });
      await scope.register(fastifyStatic, {
        root: directory,
        wildcard: false,
        index: false,
        globIgnore: ['assets/**', 'index.html*'],
        decorateReply: false,
      });
    },
    getHtml: async () => html,
  };
}
