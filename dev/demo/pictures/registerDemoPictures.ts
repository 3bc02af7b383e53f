import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

import {
  parsePictureName,
  PICTURE_URL_PREFIX,
  type Rendition,
} from './pictureName';
import { renderPicture } from './renderPicture';

let lastRendering: Promise<Buffer> = Promise.resolve(Buffer.alloc(0));

/** One at a time: sharp shares Node's four worker threads with file I/O, which must not wait for a page of pictures. */
function enqueueRendering(rendition: Rendition): Promise<Buffer> {
  const startRendering = (): Promise<Buffer> => renderPicture(rendition);
  lastRendering = lastRendering.then(startRendering, startRendering);
  return lastRendering;
}

async function storeRendition(
  filePath: string,
  rendition: Rendition,
): Promise<Buffer> {
  const image = await enqueueRendering(rendition);
  // The rename keeps a concurrent request from reading a partial file.
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, image);
  await rename(temporaryPath, filePath);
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
        'products',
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
