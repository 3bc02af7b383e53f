import { useTranslation } from 'react-i18next';

import { formatInteger } from '@avdar/domain';

export function useFormatItemCount(): (count: number) => string {
  const { t } = useTranslation('catalog');
  return count =>
    t('itemCount', { count, formattedCount: formatInteger(count) });
}
