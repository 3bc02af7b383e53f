import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCharacters } from '@avdar/domain';

import Text from '@app/components/Text';

interface CharacterCounterProps {
  text?: string;
  maxLength: number;
}

export default function CharacterCounter({
  text = '',
  maxLength,
}: CharacterCounterProps): ReactElement {
  const { t } = useTranslation('newPost');
  const length = countCharacters(text.trim());
  return length > maxLength ? (
    <Text role="alert" variant="footnote" color="danger" align="right">
      {t('tooLong', { length, maxLength })}
    </Text>
  ) : (
    <Text variant="footnote" color="secondaryText" align="right">
      {`${length} / ${maxLength}`}
    </Text>
  );
}
