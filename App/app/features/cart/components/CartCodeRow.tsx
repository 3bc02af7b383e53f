import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '@app/components/ListRow';
import ListSection from '@app/components/ListSection';

export default function CartCodeRow({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('cart');
  return (
    <ListSection>
      <ListRow
        icon="qrcode"
        title={t('cartCode.prompt')}
        subtitle={t('cartCode.hint')}
        onPress={onPress}
      />
    </ListSection>
  );
}
