import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isConfirmedStatus } from '@avdar/domain';

import Button from '@app/components/Button';
import Screen from '@app/components/Screen';
import {
  openOrder,
  OrderBoundary,
  useGetOrderQuery,
} from '@app/features/orders';
import { type ScreenProps, useOpenTab } from '@app/navigation';

import Confirmation from '../components/Confirmation';
import { useCloseOnTabChange } from '../hooks/useCloseOnTabChange';
import { useStatusRedirect } from '../hooks/useStatusRedirect';

export default function OrderConfirmedScreen({
  route,
}: ScreenProps<'OrderConfirmed'>): ReactElement {
  const { t } = useTranslation('payment');
  const { orderId } = route.params;
  const openTab = useOpenTab();
  const { currentData, error, refetch } = useGetOrderQuery(orderId);
  useStatusRedirect(orderId, currentData?.status);
  useCloseOnTabChange();

  return (
    <Screen
      footer={
        currentData && (
          <>
            <Button
              label={t('confirmed.track')}
              onPress={() => openOrder(orderId)}
            />
            <Button
              variant="plain"
              size="small"
              label={t('confirmed.continueShopping')}
              onPress={() => openTab('Home')}
            />
          </>
        )
      }
    >
      <OrderBoundary query={{ data: currentData, error, refetch }}>
        {order =>
          isConfirmedStatus(order.status) && <Confirmation order={order} />
        }
      </OrderBoundary>
    </Screen>
  );
}
