import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeliveryAddress, Fulfilment, OrderStatus } from '@avdar/domain';

import { ownerChanged } from '@app/features/session';

export const NEW_ADDRESS_ID = 'new';

interface CheckoutSelection {
  fulfilment: Fulfilment;
  storeId: string | null;
  /** A saved address or `NEW_ADDRESS_ID`; null selects the default address. */
  addressId: string | null;
  shouldSaveAddress: boolean;
  /** The typed number of points; null while none are applied. */
  pointsText: string | null;
  /** The lines to leave in the cart. Another location has other shortages, so they apply only to `locationId`. */
  exclusion?: { locationId: string | null; productIds: string[] };
}

export interface CheckoutDraft {
  address: DeliveryAddress;
  guestName: string;
  guestPhone: string;
}

/** Persisted, so that going back to the cart, reloading or retrying a payment loses no input. */
interface CheckoutState {
  selection: CheckoutSelection;
  draft: CheckoutDraft | null;
  /** The cart's unpaid order. Its confirmation clears the choices. */
  placedOrderId: string | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    checkout: CheckoutState;
  }
}

const initialState: CheckoutState = {
  selection: {
    fulfilment: 'delivery',
    storeId: null,
    addressId: null,
    shouldSaveAddress: true,
    pointsText: null,
  },
  draft: null,
  placedOrderId: null,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    selectionChanged(state, action: PayloadAction<Partial<CheckoutSelection>>) {
      Object.assign(state.selection, action.payload);
    },
    draftChanged(state, action: PayloadAction<CheckoutDraft>) {
      state.draft = action.payload;
    },
    orderPlaced(state, { payload: orderId }: PayloadAction<string>) {
      state.placedOrderId = orderId;
    },
    orderStatusReceived(
      state,
      {
        payload: { orderId, status },
      }: PayloadAction<{ orderId: string; status: OrderStatus }>,
    ) {
      // Another device may have placed it, or its response may have been lost.
      if (status === 'pending_payment')
        return { ...state, placedOrderId: orderId };
      if (orderId !== state.placedOrderId) return state;
      return status === 'expired'
        ? { ...state, placedOrderId: null }
        : initialState;
    },
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, (state, { payload }) => {
      if (payload.previousUserId) return initialState;
      // An address typed before signing in takes precedence over the account's default.
      if (state.draft?.address.detail)
        state.selection.addressId = NEW_ADDRESS_ID;
      return state;
    }),
  selectors: {
    selectSelection: state => state.selection,
    selectDraft: state => state.draft,
  },
});

export const {
  selectionChanged,
  draftChanged,
  orderPlaced,
  orderStatusReceived,
} = checkoutSlice.actions;
export const { selectSelection, selectDraft } = checkoutSlice.selectors;
