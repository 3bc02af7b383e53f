import { type ReactElement, useEffect } from 'react';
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
import { useStatusRedirect } from '../hooks/useStatusRedirect';

export default function OrderConfirmedScreen({
  navigation,
  route,
}: ScreenProps<'OrderConfirmed'>): ReactElement {
  const { t } = useTranslation('payment');
  const { orderId } = route.params;
  const openTab = useOpenTab();
  const { currentData, error, refetch } = useGetOrderQuery(orderId);
  useStatusRedirect(orderId, currentData?.status);

  // Otherwise the Cart tab would reopen on this screen. A modal blurs the tab too, but leaves it selected.
  useEffect(() => {
    const tab = navigation.getParent();
    return tab?.addListener('blur', ({ target }) => {
      const { routes, index } = tab.getState();
      if (routes[index]?.key !== target) navigation.popToTop();
    });
  }, [navigation]);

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
