import { toDataURL } from 'qrcode';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { renderQrImage } from './qrImage';

const decodePixels = (dataUrl: string) =>
  sharp(Buffer.from(dataUrl.split(',')[1]!, 'base64'))
    .extractChannel(0)
    .raw()
    .toBuffer();

it("has the pixels of qrcode's own rendering", async () => {
  const text = '0002010102121531MN.qpay'.repeat(9);
  const pixels = await decodePixels(await renderQrImage(text));
  expect(
    pixels.equals(
      await decodePixels(await toDataURL(text, { maskPattern: 2 })),
    ),
  ).toBe(true);
});
