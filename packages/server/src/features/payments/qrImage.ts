import { create as createQrCode } from 'qrcode';
import sharp from 'sharp';

const PIXELS_PER_MODULE = 4;
const QUIET_ZONE = 4 * PIXELS_PER_MODULE;
// Every mask is valid, and scoring all eight takes most of the encoding time.
const MASK_PATTERN = 2;

/** Returns a PNG data URL. sharp encodes it off the event loop, unlike qrcode's own renderer. */
export async function renderQrImage(text: string): Promise<string> {
  const { data, size } = createQrCode(text, {
    maskPattern: MASK_PATTERN,
  }).modules;
  const pixels = data.map(isDark => (isDark ? 0 : 255));
  const png = await sharp(pixels, {
    raw: { width: size, height: size, channels: 1 },
  })
    .resize({ width: size * PIXELS_PER_MODULE, kernel: 'nearest' })
    .extend({
      top: QUIET_ZONE,
      right: QUIET_ZONE,
      bottom: QUIET_ZONE,
      left: QUIET_ZONE,
      background: 'white',
    })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}
