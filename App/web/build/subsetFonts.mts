import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';
import type { Plugin } from 'vite';
import writeFileAtomic from 'write-file-atomic';

import type { IconName } from '../../app/components/Icon/iconNames.ts';
import { importAppModule } from './importAppModule.mts';

const require = createRequire(import.meta.url);

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const INTER_FILES = '@fontsource-variable/inter/files';
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../dist/fonts');

async function writeSubset(
  fileName: string,
  source: string,
  characters: string,
): Promise<void> {
  const font = await subsetFont(
    await readFile(require.resolve(source)),
    characters,
    {
      targetFormat: 'woff2',
    },
  );
  // Another build may be reading the file.
  await writeFileAtomic(path.join(OUTPUT_DIRECTORY, fileName), font);
}

/** Writes the font subsets that styles.css references. The whole icon font is 1.3 MB. */
export function subsetFonts(): Plugin {
  return {
    name: 'subset-fonts',
    async buildStart() {
      const { ICON_NAMES } = await importAppModule<{ ICON_NAMES: IconName[] }>(
        'components/Icon/iconNames.ts',
      );
      const glyphs = require(
        `${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`,
      ) as Record<IconName, number>;
      await mkdir(OUTPUT_DIRECTORY, { recursive: true });
      await writeSubset(
        'icons.woff2',
        `${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`,
        String.fromCodePoint(...ICON_NAMES.map(name => glyphs[name])),
      );
      await writeSubset(
        'inter-mongolian.woff2',
        `${INTER_FILES}/inter-cyrillic-ext-wght-normal.woff2`,
        'ӨөҮү',
      );
      await writeSubset(
        'inter-tugrik.woff2',
        `${INTER_FILES}/inter-latin-ext-wght-normal.woff2`,
        '₮',
      );
    },
  };
}
