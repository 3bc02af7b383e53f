import { useMemo } from 'react';

import { useAppDispatch } from '@app/redux';

import {
  addItem,
  changeQuantity,
  removeLine,
  setQuantity,
} from '../editThunks';
import type { LocalLine } from '../sync/schemas';

interface CartActions {
  addItem(...parameters: Parameters<typeof addItem>): void;
  changeQuantity(line: LocalLine, delta: number): void;
  setQuantity(line: LocalLine, qty: number): void;
  /** Returns the function that undoes the removal. */
  removeLine(line: LocalLine): () => void;
}

/** Each edit is displayed at once and sent when the network allows. */
export function useCartActions(): CartActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      addItem: (product, qty) => dispatch(addItem(product, qty)),
      changeQuantity: (line, delta) => dispatch(changeQuantity(line, delta)),
      setQuantity: (line, qty) => dispatch(setQuantity(line, qty)),
      removeLine: line => dispatch(removeLine(line)),
    }),
    [dispatch],
  );
}
