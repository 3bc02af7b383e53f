import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import writeFileAtomic from 'write-file-atomic';

import { PRODUCT_MEDIA_DIRECTORY } from '@avdar/domain';

import {
  parsePictureName,
  PICTURE_URL_PREFIX,
  type Rendition,
} from './pictureName';
import { renderPicture } from './renderPicture';

// sharp shares Node's four worker threads with file I/O, which must not wait for a page of pictures.
const limitRendering = pLimit(1);

async function storeRendition(
  filePath: string,
  rendition: Rendition,
): Promise<Buffer> {
  const image = await limitRendering(renderPicture, rendition);
  await mkdir(path.dirname(filePath), { recursive: true });
  // A concurrent request must not read a partial file.
  await writeFileAtomic(filePath, image, { fsync: false });
  return image;
}

/** The demo catalog has thousands of pictures, so each rendition is rendered on its first request. */
export function registerDemoPictures(
  root: FastifyInstance,
  mediaDirectory: string,
): void {
  root.get<{ Params: { name: string } }>(
    `${PICTURE_URL_PREFIX}:name`,
    async ({ params: { name } }, reply) => {
      const rendition = parsePictureName(name);
      if (!rendition) return reply.code(404).send();
      const filePath = path.join(
        mediaDirectory,
        PRODUCT_MEDIA_DIRECTORY,
        path.basename(PICTURE_URL_PREFIX + name),
      );
      const image = await readFile(filePath).catch(() =>
        storeRendition(filePath, rendition),
      );
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=86400')
        .send(image);
    },
  );
}
