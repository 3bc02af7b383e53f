import { useAppSelector } from '@app/redux';

import {
  type DisplayedCart,
  selectCart,
  selectItemCount,
  selectPendingCount,
} from '../selectors';

export function useCart(): DisplayedCart {
  return useAppSelector(selectCart);
}

export function useCartItemCount(): number {
  return useAppSelector(selectItemCount);
}

export function usePendingOperationCount(): number {
  return useAppSelector(selectPendingCount);
}
