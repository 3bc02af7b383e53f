import type { ReactElement } from 'react';

import Button from '@app/components/Button';
import { useLanguage } from '@app/i18n';
import { useAppDispatch } from '@app/redux';

import { LANGUAGE_NAMES } from '../languageNames';
import { languageChosen } from '../slice';

/** Switches to the other language. */
export default function LanguageButton(): ReactElement {
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'mn' ? 'en' : 'mn';

  return (
    <Button
      variant="neutral"
      size="small"
      icon="web"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => dispatch(languageChosen(otherLanguage))}
    />
  );
}
