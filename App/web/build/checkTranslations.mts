import type { Plugin } from 'vite';

import { importAppModule } from './importAppModule.mts';

interface Resource {
  [key: string]: string | Resource;
}

function listKeys(resource: Resource, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? prefix + key
      : listKeys(value, `${prefix}${key}.`),
  );
}

async function loadKeys(language: string): Promise<string[]> {
  const resources = await importAppModule<{ default: Resource }>(
    `i18n/resources/${language}.ts`,
  );
  return listKeys(resources.default);
}

/** Fails the build on a key that only one language has. Vite does not check types. */
export function checkTranslations(): Plugin {
  return {
    name: 'check-translations',
    async buildStart() {
      const [mnKeys, enKeys] = await Promise.all([
        loadKeys('mn'),
        loadKeys('en'),
      ]);
      const missingKeys = [...mnKeys, ...enKeys].filter(
        key => !mnKeys.includes(key) || !enKeys.includes(key),
      );
      if (missingKeys.length > 0)
        this.error(`Missing translations: ${missingKeys.join(', ')}`);
    },
  };
}
