import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';

import {
  MAX_IMAGE_PIXELS,
  PRODUCT_IMAGE_WIDTHS,
  PRODUCT_MEDIA_DIRECTORY,
  PRODUCT_MEDIA_PATH,
} from '@avdar/domain';

const LARGEST_WIDTH = Math.max(...PRODUCT_IMAGE_WIDTHS);

function getContentHash(image: Buffer): string {
  return hash('sha256', image).slice(0, 24);
}

function getRenditionName(contentHash: string, width = LARGEST_WIDTH): string {
  return `${contentHash}-${width}.webp`;
}

function encodeRendition(image: Buffer, width: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS })
    .resize(width, width, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}

/** Decodes `image` without writing anything, and returns the URL that `storeProductImage` would return. */
export async function validateProductImage(image: Buffer): Promise<string> {
  await encodeRendition(image, PRODUCT_IMAGE_WIDTHS[0]);
  return `${PRODUCT_MEDIA_PATH}/${getRenditionName(getContentHash(image))}`;
}

/** Stores `image` upright, without metadata, at every width, and returns the URL of the largest rendition. */
export async function storeProductImage(
  mediaDirectory: string,
  image: Buffer,
): Promise<string> {
  const contentHash = getContentHash(image);
  for (const width of PRODUCT_IMAGE_WIDTHS) {
    const filePath = path.join(
      mediaDirectory,
      PRODUCT_MEDIA_DIRECTORY,
      getRenditionName(contentHash, width),
    );
    if (existsSync(filePath)) continue;
    const rendition = await encodeRendition(image, width);
    await mkdir(path.dirname(filePath), { recursive: true });
    // Clients cache these URLs indefinitely, so a partly written file must never be served.
    await writeFileAtomic(filePath, rendition);
  }
  return `${PRODUCT_MEDIA_PATH}/${getRenditionName(contentHash)}`;
}
