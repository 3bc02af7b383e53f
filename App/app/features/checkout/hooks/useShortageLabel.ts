import { useTranslation } from 'react-i18next';

export function useShortageLabel(): (availableQty: number) => string {
  const { t } = useTranslation('checkout');
  return availableQty =>
    availableQty > 0
      ? t('shortage.onlyAvailable', { qty: availableQty })
      : t('shortage.noneAvailable');
}
