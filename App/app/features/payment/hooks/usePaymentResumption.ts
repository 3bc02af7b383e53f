import { useEffect } from 'react';

import type { OrderStatus } from '@avdar/domain';

import { useAppNavigation } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import { paymentClosed, paymentOpened } from '../slice';

/** Marks the payment for resumption at the next start, until it ends or the buyer leaves the screen. */
export function usePaymentResumption(
  orderId: string,
  status: OrderStatus | undefined,
): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (status === 'pending_payment')
      dispatch(paymentOpened({ orderId, openedAt: Date.now() }));
    else if (status) dispatch(paymentClosed(orderId));
    return navigation.addListener('beforeRemove', () =>
      dispatch(paymentClosed(orderId)),
    );
  }, [dispatch, navigation, orderId, status]);
}
