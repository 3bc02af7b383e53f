import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Sheet from '@app/components/Sheet';

import { useCartItemCount } from '../hooks/useCart';
import CartCode from './CartCode';

interface CartCodeSheetProps {
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
}

export default function CartCodeSheet({
  isOpen,
  setIsOpen,
}: CartCodeSheetProps): ReactElement {
  const { t } = useTranslation('cart');
  const itemCount = useCartItemCount();

  // Once the cashier edits the cart, the customer needs to see its lines.
  useEffect(() => setIsOpen(false), [itemCount, setIsOpen]);

  return (
    <Sheet
      title={t('cartCode.title')}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    >
      <CartCode />
    </Sheet>
  );
}
