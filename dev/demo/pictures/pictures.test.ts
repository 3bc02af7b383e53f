import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Fastify from 'fastify';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { getProductImageUrl } from '@avdar/domain';

import { CATEGORY_TEMPLATES } from '../catalog/departments';
import { drawProduct } from './drawings';
import { DESIGN_COUNT, getPictureUrls } from './pictureName';
import { registerDemoPictures } from './registerDemoPictures';

const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'avdar-pictures-'));
const app = Fastify();
registerDemoPictures(app, mediaDirectory);
afterAll(() => rm(mediaDirectory, { recursive: true }));

describe('demo pictures', () => {
  it.each([...CATEGORY_TEMPLATES])(
    'draws distinct designs of %s',
    (categoryId, { colors: [colorId], specs }) => {
      const drawings = Array.from({ length: DESIGN_COUNT }, (_, design) =>
        drawProduct({ categoryId, colorId, design, paletteIndex: 0 })
          .map(shape => shape(vector => vector).svg)
          .join(''),
      );
      expect(new Set(drawings).size).toBe(DESIGN_COUNT);
      expect(drawings.join('')).not.toMatch(/NaN|undefined/);
      expect(specs.type?.length ?? DESIGN_COUNT).toBe(DESIGN_COUNT);
    },
  );

  it('renders and stores only the requested rendition', async () => {
    const [url] = getPictureUrls({
      categoryId: 'tv-stands',
      colorId: 'oak',
      design: 1,
      paletteIndex: 5,
    });
    const response = await app.inject(getProductImageUrl(url, 100));
    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'webp',
      width: 160,
      height: 160,
      hasAlpha: true,
    });
    expect(await readdir(path.join(mediaDirectory, 'products'))).toEqual([
      'demo_tv_stands_oak_15_angle-160.webp',
    ]);
  });

  it.each([
    'boats_grey_00_angle-160',
    'sofas_gold_00_angle-160',
    'sofas_grey_30_angle-160',
    'sofas_grey_06_angle-160',
    'sofas_grey_00_back-160',
    'sofas_grey_00_angle-9000',
  ])('answers 404 for %s', async name => {
    expect(
      (await app.inject(`/media/products/demo_${name}.webp`)).statusCode,
    ).toBe(404);
  });
});
