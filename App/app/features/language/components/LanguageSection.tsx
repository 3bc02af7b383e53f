import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, languageSchema } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import RadioRow from '@app/components/RadioRow';
import { useLanguage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { languageChosen } from '../slice';

// Not translated, so that a reader of either language finds their own.
const LANGUAGE_NAMES: Record<Language, string> = {
  mn: 'Монгол',
  en: 'English',
};

export default function LanguageSection(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  return (
    <ListSection title={t('language')} role="radiogroup">
      {languageSchema.options.map(language => (
        <RadioRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => dispatch(languageChosen(language))}
        />
      ))}
    </ListSection>
  );
}
