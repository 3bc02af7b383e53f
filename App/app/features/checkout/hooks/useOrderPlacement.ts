import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { OrderRequest } from '@avdar/domain';

import { isApiError } from '@app/api';
import { useToast } from '@app/components/OverlayProvider';
import { useCreateAddressMutation } from '@app/features/addresses';
import { syncCart } from '@app/features/cart';
import { useCurrentUser } from '@app/features/session';
import { useAppNavigation } from '@app/navigation';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { useServices } from '@app/services';

import { usePlaceOrderMutation } from '../api';
import { orderPlaced, selectionChanged, selectSelection } from '../slice';

interface OrderPlacement {
  placeOrder(request: Omit<OrderRequest, 'idempotencyKey'>): Promise<void>;
  isPlacing: boolean;
  error: unknown;
}

/** Places the order and replaces Checkout with its Payment screen. */
export function useOrderPlacement(isNewAddress: boolean): OrderPlacement {
  const { t } = useTranslation('checkout');
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { hapticService } = useServices();
  const { shouldSaveAddress } = useAppSelector(selectSelection);
  const [createAddress] = useCreateAddressMutation();
  const [sendOrder, { error, isLoading, isSuccess, reset }] =
    usePlaceOrderMutation();
  const lastAttempt = useRef({ content: '', idempotencyKey: '' });

  async function saveAddress({
    address,
    idempotencyKey,
  }: OrderRequest): Promise<void> {
    if (!user || !address || !isNewAddress || !shouldSaveAddress) return;
    const { data } = await createAddress({
      ...address,
      id: idempotencyKey,
      label: '',
      isDefault: false,
    });
    // A retry then uses the saved address instead of saving it again.
    if (data) dispatch(selectionChanged({ addressId: data.id }));
    else
      showToast({
        icon: 'alert-circle-outline',
        message: t('addressNotSaved'),
      });
  }

  return {
    async placeOrder(requestContent) {
      // A second tap, or a retry after a lost response, repeats the key and gets the same order.
      const content = JSON.stringify(requestContent);
      if (content !== lastAttempt.current.content)
        lastAttempt.current = { content, idempotencyKey: generateUuid() };
      const request = {
        ...requestContent,
        idempotencyKey: lastAttempt.current.idempotencyKey,
      };

      const result = await sendOrder(request);
      const paidOrderId =
        isApiError(result.error) &&
        result.error.code === 'ORDER_ALREADY_PAID' &&
        String(result.error.details.orderId);
      const orderId = result.data?.id ?? paidOrderId;
      if (result.data) void saveAddress(request);
      else void dispatch(syncCart());

      if (!orderId) return hapticService.trigger('error');
      dispatch(orderPlaced(orderId));
      if (navigation.isFocused()) navigation.replace('Payment', { orderId });
      else reset();
    },
    isPlacing: isLoading || isSuccess,
    error,
  };
}
