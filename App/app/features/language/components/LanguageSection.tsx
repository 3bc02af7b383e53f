import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { languageSchema } from '@avdar/domain';

import ListSection from '@app/components/ListSection';
import RadioRow from '@app/components/RadioRow';
import { useLanguage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { LANGUAGE_NAMES } from '../languageNames';
import { languageChosen } from '../slice';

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
