import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canSupplyLine, type CartLine, getAvailableQty } from '@avdar/domain';

import Badge from '@app/components/Badge';
import ListSection from '@app/components/ListSection';
import { OrderLineRow } from '@app/features/orders';

import type { Checkout } from '../hooks/useCheckout';
import { useShortageLabel } from '../hooks/useShortageLabel';

interface LinesSectionProps {
  checkout: Checkout;
  title: string;
  lines: CartLine[];
}

export default function LinesSection({
  checkout,
  title,
  lines,
}: LinesSectionProps): ReactElement | null {
  const { t } = useTranslation('checkout');
  const getShortageLabel = useShortageLabel();
  const { locationId } = checkout.destination;

  if (lines.length === 0) return null;
  return (
    <ListSection title={title}>
      {lines.map(line => (
        <OrderLineRow
          key={line.productId}
          line={{ ...line, unitPrice: line.price }}
        >
          {!!locationId && !canSupplyLine(line, locationId) && (
            <Badge
              tone="danger"
              label={getShortageLabel(getAvailableQty(line, locationId))}
            />
          )}
          {checkout.review.hasChanged(line) && (
            <Badge tone="info" label={t('review.badge')} />
          )}
        </OrderLineRow>
      ))}
    </ListSection>
  );
}
