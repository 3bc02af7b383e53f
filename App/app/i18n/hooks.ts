import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, type LocalizedText, localizeText } from '@avdar/domain';

import { isApiError } from '@app/api/errors';

import { NAMESPACES } from './i18n';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Picks the current language from a text that staff wrote in both. */
export function useLocalize(): (text: LocalizedText) => string {
  const language = useLanguage();
  return useCallback(text => localizeText(text, language), [language]);
}

/** Translates `errors.<code>` from whichever namespace defines it, interpolating the error's details. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('app');
  return useCallback(
    error => {
      const defaultValue = t('errors.INTERNAL_ERROR');
      return isApiError(error)
        ? t(`errors.${error.code as string}`, {
            ns: NAMESPACES,
            defaultValue,
            replace: error.details,
          })
        : defaultValue;
    },
    [t],
  );
}
