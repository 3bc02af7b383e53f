import { useState } from 'react';

import { parseMoney, type QuoteRequest } from '@avdar/domain';

import type { DisplayedCart } from '@app/features/cart';
import { selectRegion } from '@app/features/catalog';
import { useAppSelector } from '@app/redux';

import { selectDraft, selectSelection } from '../slice';
import type { CartReview } from './useCartReview';
import { type CheckoutForm, useCheckoutForm } from './useCheckoutForm';
import { type Destination, useDestination } from './useDestination';
import { type LineSelection, useLineSelection } from './useLineSelection';
import { useOrderPlacement } from './useOrderPlacement';
import { type QuoteState, useQuote } from './useQuote';

export interface Checkout {
  cart: DisplayedCart;
  form: CheckoutForm;
  destination: Destination;
  lineSelection: LineSelection;
  review: CartReview;
  quote: QuoteState;
  hasInvalidPoints: boolean;
  isPlacing: boolean;
  /** Why the last order was refused, until the buyer changes a choice. */
  placementError: unknown;
  submitOrder(): void;
}

export function useCheckout(cart: DisplayedCart, review: CartReview): Checkout {
  const { pointsText } = useAppSelector(selectSelection);
  // Read once, so that a later change of region cannot alter an address that is being typed.
  const [initialRegion] = useState(useAppSelector(selectRegion));
  const typedProvince = useAppSelector(
    state => selectDraft(state)?.address.province ?? initialRegion,
  );
  const requestedPoints = pointsText ? parseMoney(pointsText) : 0;
  const destination = useDestination(cart.lines, typedProvince);
  const form = useCheckoutForm(destination.isNewAddress, initialRegion);
  const lineSelection = useLineSelection(cart.lines, destination.locationId);
  const { orderedLines, keptLines } = lineSelection;

  const request: QuoteRequest | null = destination.request && {
    ...destination.request,
    pointsUsed: requestedPoints ?? 0,
    productIds:
      keptLines.length > 0
        ? orderedLines.map(line => line.productId)
        : undefined,
  };
  const quote = useQuote(request, cart, orderedLines);
  const { placeOrder, isPlacing, error } = useOrderPlacement(
    destination.isNewAddress,
  );
  const choices = JSON.stringify([request, cart.version]);
  const [submittedChoices, setSubmittedChoices] = useState('');

  const submitOrder = form.handleSubmit(async fields => {
    if (!request || !quote.currentQuote) return;
    const { cartVersion, pointsUsed, total } = quote.currentQuote;
    setSubmittedChoices(choices);
    await placeOrder({
      ...request,
      ...fields,
      cartVersion,
      pointsUsed,
      expectedTotal: total,
    });
  });

  return {
    cart,
    form,
    destination,
    lineSelection,
    review,
    quote,
    // The field is shown only to a buyer who has points.
    hasInvalidPoints:
      requestedPoints === null && !!quote.latestQuote?.availablePoints,
    isPlacing,
    placementError: choices === submittedChoices ? error : undefined,
    submitOrder: () => void submitOrder(),
  };
}
