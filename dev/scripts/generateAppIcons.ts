// Renders the phone app's icons and launch logos from App/assets/logo.svg.
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../App');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Avdar/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_BACKGROUND = '#E85D0C';
const LAUNCH_LOGO_SIZE = 96;

function renderSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writePng(image: Sharp, relativePath: string): Promise<void> {
  const filePath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

/** Centres the 64-unit logo on an adaptive icon's 108 dp layer, inside its 66 dp safe zone. */
function createAdaptiveLayer(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-22 -21 108 108">${content}</svg>`;
}

const logo = await readFile(
  path.join(APP_DIRECTORY, 'assets/logo.svg'),
  'utf8',
);
const artwork = logo.replace(/<\/?svg[^>]*>|<rect[^>]*>/g, '');
// Details in the background's colour become holes.
const artworkMask = artwork.replace(/#\w{6}/g, color =>
  color === LOGO_BACKGROUND ? 'black' : 'white',
);
const silhouette = `<mask id="m">${artworkMask}</mask><rect width="64" height="64" mask="url(#m)"/>`;

const ANDROID_IMAGES = [
  ['drawable', 'launch_logo', logo, LAUNCH_LOGO_SIZE],
  ['mipmap', 'ic_launcher', logo, 48],
  ['mipmap', 'ic_launcher_foreground', createAdaptiveLayer(artwork), 108],
  ['mipmap', 'ic_launcher_monochrome', createAdaptiveLayer(silhouette), 108],
] as const;

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [resourceType, name, svg, size] of ANDROID_IMAGES) {
    await writePng(
      renderSvg(svg, size * scale),
      `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    );
  }
}
for (const scale of [2, 3]) {
  await writePng(
    renderSvg(logo, LAUNCH_LOGO_SIZE * scale),
    `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
  );
}
// The App Store refuses an icon with an alpha channel; iOS rounds the corners.
await writePng(
  renderSvg(logo, 1024).flatten({ background: LOGO_BACKGROUND }),
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
);
