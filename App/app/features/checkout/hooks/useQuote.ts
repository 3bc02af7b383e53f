import { useEffect } from 'react';
import { skipToken } from '@reduxjs/toolkit/query';

import {
  calculateCartSubtotal,
  type CartLine,
  type Quote,
  type QuoteRequest,
} from '@avdar/domain';

import { isApiError } from '@app/api';
import { type DisplayedCart, syncCart } from '@app/features/cart';
import { useAppDispatch } from '@app/redux';

import { useGetQuoteQuery } from '../api';

export interface QuoteState {
  /** Stays while the next quote loads or the server is unavailable, so that the layout does not jump. */
  latestQuote: Quote | undefined;
  /** Set only if it prices exactly the lines and choices on screen. */
  currentQuote: Quote | undefined;
  error: unknown;
  refetch(): unknown;
}

export function useQuote(
  request: QuoteRequest | null,
  cart: DisplayedCart,
  orderedLines: CartLine[],
): QuoteState {
  const dispatch = useAppDispatch();
  const subtotal = calculateCartSubtotal(orderedLines);
  // The server quotes its own cart, which lacks the edits that are still queued.
  const canQuote = request !== null && cart.pendingCount === 0;
  const { data, currentData, error, refetch } = useGetQuoteQuery(
    canQuote
      ? { request, cartRevision: `${cart.version}:${subtotal}` }
      : skipToken,
  );

  const isCartOutdated =
    !!currentData &&
    (currentData.cartVersion !== cart.version ||
      currentData.subtotal !== subtotal);
  useEffect(() => {
    if (isCartOutdated || error) void dispatch(syncCart());
  }, [dispatch, error, isCartOutdated]);

  const isRefused =
    isApiError(error) && error.status !== null && error.status < 500;

  return {
    latestQuote: request && !isRefused ? data : undefined,
    currentQuote:
      canQuote && !error && !isCartOutdated ? currentData : undefined,
    error,
    refetch,
  };
}
