import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '@app/components/IconButton';

import { useAppNavigation } from '../hooks';

export default function CloseButton(): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="close"
      label={t('actions.close')}
      onPress={() => navigation.goBack()}
    />
  );
}
