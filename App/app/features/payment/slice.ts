import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { ownerChanged } from '@app/features/session';

interface OpenPayment {
  orderId: string;
  /** Epoch milliseconds. */
  openedAt: number;
}

interface PaymentState {
  /** The unpaid order whose Payment screen the buyer has not left. */
  openPayment: OpenPayment | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    payment: PaymentState;
  }
}

const initialState: PaymentState = { openPayment: null };

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    paymentOpened(state, action: PayloadAction<OpenPayment>) {
      state.openPayment = action.payload;
    },
    paymentClosed(state, { payload: orderId }: PayloadAction<string>) {
      if (state.openPayment?.orderId === orderId) state.openPayment = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(ownerChanged, (state, { payload }) => {
      // A pending order follows a guest's cart through sign-in.
      if (payload.previousUserId || !payload.userId) state.openPayment = null;
    }),
});

export const { paymentOpened, paymentClosed } = paymentSlice.actions;
