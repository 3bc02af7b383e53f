import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useWatchedProducts } from '@app/features/realtime';
import { useAppDispatch } from '@app/redux';

import type { DisplayedCart } from '../selectors';
import { syncCart } from '../sync/startCartSync';
import { useCart } from './useCart';

/** `useCart` for a screen that shows prices or stock, which change without a cart event. */
export function useLiveCart(): DisplayedCart {
  const dispatch = useAppDispatch();
  const cart = useCart();
  useWatchedProducts(cart.lines.map(line => line.productId));
  useFocusEffect(useCallback(() => void dispatch(syncCart()), [dispatch]));
  return cart;
}
