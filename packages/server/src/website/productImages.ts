import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Api } from '../context';

/** Product images are named by content hash, so clients may cache them indefinitely. */
export async function registerProductImages(
  root: Api,
  mediaDirectory: string,
): Promise<void> {
  const directory = path.join(mediaDirectory, 'products');
  await mkdir(directory, { recursive: true });
  await root.register(fastifyStatic, {
    root: directory,
    prefix: '/media/products/',
    index: false,
    decorateReply: false,
    maxAge: '1y',
    immutable: true,
  });
}
