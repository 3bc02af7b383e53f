import type mn from './mn';

export default {
  orderNumber: 'Order {{number}}',
  timeLeft: '{{time}} left to pay',
  lastCheck: 'Time is up. Checking for your payment…',
  qrLabel: 'QPay QR code',
  qrHint: 'Scan with your bank app, or choose it from the list.',
  bankApps: 'Pay in your bank app',
  bankAppMissing:
    '{{name}} did not open. Choose another app or scan the QR code.',
  check: 'Check payment',
  notReceived: 'No payment yet. This page updates when it arrives.',
  offline: {
    title: 'Connect to pay',
    message:
      'If you have already paid, your order will show as confirmed when you are back online.',
  },
  unavailable: {
    first:
      'QPay is not responding. Your order is saved until the time runs out.',
    again: 'QPay is still not responding. Wait a minute before the next try.',
  },
  expired: {
    titles: {
      timeout: 'Payment expired – retry',
      out_of_stock: 'An item sold out',
      replaced: 'This order was replaced',
      sold_in_store: 'Bought in a store',
    },
    pointsReturned: 'Your points have been returned.',
    actions: {
      Checkout: 'Retry',
      Orders: 'See my orders',
    },
  },
  confirmed: {
    title: 'Order confirmed',
    delivery: 'Thank you. We have your payment and will prepare your delivery.',
    pickup:
      'Thank you. Come to the store when your order shows “Ready for pickup”.',
    guestHint:
      'Keep this number. With your phone number, it finds the order on any device.',
    track: 'Track order',
    continueShopping: 'Continue shopping',
  },
  errors: {
    PAYMENT_UNAVAILABLE: 'Payment unavailable, try again',
  },
} satisfies typeof mn;
