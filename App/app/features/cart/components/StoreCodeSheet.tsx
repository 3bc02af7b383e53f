import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@app/components/Sheet';

import { useCartItemCount } from '../hooks/useCart';
import StoreCode from './StoreCode';

interface StoreCodeSheetProps {
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
}

export default function StoreCodeSheet({
  isOpen,
  setIsOpen,
}: StoreCodeSheetProps): ReactElement {
  const { t } = useTranslation('cart');
  const itemCount = useCartItemCount();

  // Once the cashier edits the cart, the customer needs to see its lines.
  useEffect(() => setIsOpen(false), [itemCount, setIsOpen]);

  return (
    <Sheet
      title={t('storeCode.title')}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    >
      <StoreCode />
    </Sheet>
  );
}
