import { createTabAction, navigationRef } from '@app/navigation';
import { type AppFeature, navigationReady, persistSlice } from '@app/redux';

import { paymentSlice } from './slice';

// Longer than the time to pay, so that a buyer who returns late still sees the outcome.
const RESUME_WINDOW_MS = 60 * 60_000;

/** Resumes a payment after the system has killed the app, as it may while a bank app is open. */
export const paymentFeature: AppFeature = {
  slices: [persistSlice(paymentSlice, { version: 1, fields: ['openPayment'] })],
  start: ({ startListening }) =>
    startListening({
      actionCreator: navigationReady,
      effect(_action, { getState }) {
        const { openPayment } = getState().payment;
        if (
          !openPayment ||
          Date.now() - openPayment.openedAt > RESUME_WINDOW_MS
        )
          return;
        // A link to another screen takes precedence.
        if (navigationRef.getCurrentRoute()?.name !== 'Home') return;
        const { orderId } = openPayment;
        navigationRef.dispatch(createTabAction('Cart', 'Payment', { orderId }));
      },
    }),
};
