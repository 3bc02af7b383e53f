import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

import { PRODUCT_MEDIA_DIRECTORY, PRODUCT_MEDIA_PATH } from '@avdar/domain';

import type { Api } from '../context';

/** Product images are named by content hash, so clients may cache them indefinitely. */
export async function registerProductImages(
  root: Api,
  mediaDirectory: string,
): Promise<void> {
  const directory = path.join(mediaDirectory, PRODUCT_MEDIA_DIRECTORY);
  await mkdir(directory, { recursive: true });
  await root.register(fastifyStatic, {
    root: directory,
    prefix: `${PRODUCT_MEDIA_PATH}/`,
    index: false,
    decorateReply: false,
    maxAge: '1y',
    immutable: true,
  });
}
