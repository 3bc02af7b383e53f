import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { MAX_IMAGE_PIXELS, MEDIA_FILE_NAMES } from '@avdar/domain';

import { ApiError } from '../../../http/errors';
import { checkPixelCount, type Dimensions } from './dimensions';

const MAX_EDGE_LENGTH = 1920;

// Each upload is read once, and libvips' cache would keep deleted originals open.
sharp.cache(false);

function throwUnreadableImageError(): never {
  throw new ApiError('MEDIA_UNREADABLE', 'the image is damaged or incomplete');
}

/** Writes `input` (a path or its bytes) as an upright sRGB JPEG without metadata, and returns its dimensions. */
export async function writeImage(
  input: string | Buffer,
  outputDirectory: string,
): Promise<Dimensions> {
  // Some phones write JPEGs that decode correctly but raise warnings.
  const image = sharp(input, { failOn: 'error', limitInputPixels: false });
  checkPixelCount(
    await image.metadata().catch(throwUnreadableImageError),
    MAX_IMAGE_PIXELS,
  );
  const { data, info } = await image
    .autoOrient()
    .resize(MAX_EDGE_LENGTH, MAX_EDGE_LENGTH, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImageError);
  await writeFile(path.join(outputDirectory, MEDIA_FILE_NAMES.image), data, {
    flush: true,
  });
  return { width: info.width, height: info.height };
}
