import { useEffect } from 'react';
import { useIsFocused, useRoute } from '@react-navigation/native';

import { isConfirmedStatus, type OrderStatus } from '@avdar/domain';

import { useAppNavigation } from '@app/navigation';

function getScreenName(
  status: OrderStatus,
): 'OrderConfirmed' | 'Order' | 'Payment' {
  if (isConfirmedStatus(status)) return 'OrderConfirmed';
  return status === 'cancelled' ? 'Order' : 'Payment';
}

/** Replaces the current screen with the one for the order's status, so that no URL shows an unpaid order as confirmed. */
export function useStatusRedirect(
  orderId: string,
  status: OrderStatus | undefined,
): void {
  const navigation = useAppNavigation();
  const currentName = useRoute().name;
  const isFocused = useIsFocused();
  const expectedName = status && getScreenName(status);

  useEffect(() => {
    if (isFocused && expectedName && expectedName !== currentName)
      navigation.replace(expectedName, { orderId });
  }, [currentName, expectedName, isFocused, navigation, orderId]);
}
