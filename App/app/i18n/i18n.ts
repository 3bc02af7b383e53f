import { initReactI18next } from 'react-i18next';
import { createInstance } from 'i18next';

import { type Language, languageSchema } from '@avdar/domain';

import en from './resources/en';
import mn from './resources/mn';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof mn;
  }
}

const DEFAULT_LANGUAGE: Language = 'mn';

export const NAMESPACES = Object.keys(mn) as (keyof typeof mn)[];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { mn, en },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  // React renders every string as text.
  interpolation: { escapeValue: false },
});

/** The user's setting, then the device's language, then Mongolian. */
export function resolveLanguage(
  setting: Language | null,
  deviceLocale: string,
): Language {
  const deviceLanguage = deviceLocale.toLowerCase().split(/[-_]/)[0];
  return (
    setting ?? languageSchema.safeParse(deviceLanguage).data ?? DEFAULT_LANGUAGE
  );
}
