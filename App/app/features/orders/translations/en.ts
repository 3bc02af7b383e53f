import type mn from './mn';

export default {
  number: 'Order number',
  items: 'Items',
  otherLines_one: 'and {{count}} more item',
  otherLines_other: 'and {{count}} more items',
  estimatedDelivery: 'Estimated delivery',
  resumePayment: 'Continue to payment',
  browse: 'Browse products',
  notice: 'Order {{number}}: {{status}}',
  view: 'View',
  methods: {
    delivery: 'Delivery',
    pickup: 'Pickup',
    store: 'Bought in store',
  },
  statuses: {
    pending_payment: 'Awaiting payment',
    paid: 'Paid',
    processing: 'Processing',
    shipped: 'Shipped',
    ready_for_pickup: 'Ready for pickup',
    delivered: 'Delivered',
    picked_up: 'Picked up',
    expired: 'Expired',
    cancelled: 'Cancelled',
  },
  timeline: {
    label: 'Order progress',
    placed: 'Order placed',
  },
  expiryReasons: {
    timeout:
      'No payment was confirmed within 15 minutes. If you did pay, we will refund it.',
    replaced: 'A newer order from the same cart replaced this one.',
    out_of_stock: 'An item sold out before the payment arrived.',
    sold_in_store:
      'Items of this order were bought in a store, so its online payment was closed.',
  },
  totals: {
    subtotal: 'Subtotal',
    deliveryFee: 'Delivery fee',
    pointsUsed: 'Points used',
    total: 'Total',
    pointsEarned: 'Points earned',
    pointsPending: 'Points to earn',
    pointsPendingHint: 'Added when you receive the order',
  },
  refund: {
    badge: 'Refund due',
    dueTitle: 'Refund due: {{amount}}',
    settledTitle: 'Refunded: {{amount}}',
    due: 'We will contact you to return the money.',
    settled: 'The money was returned on {{date}}.',
    reasons: {
      order_cancelled: 'The order was cancelled.',
      order_expired: 'Your payment was confirmed after the order had closed.',
      out_of_stock: 'We received your payment but cannot supply the order.',
      amount_mismatch: 'The amount paid differs from the total.',
      duplicate_payment: 'The order was paid twice.',
    },
  },
  empty: {
    title: 'No orders yet',
    message: 'Your online and store purchases will appear here.',
    lookup: 'Find a guest order',
  },
  notFound: {
    title: 'Order not found',
    message:
      'Sign in to the account that placed it, or find it by phone number and order number.',
  },
  lookup: {
    phone: 'Phone number',
    hint: 'For an order placed without signing in. Use the phone number that you gave at checkout.',
    invalidNumber: 'Enter the 12 digits of the order number.',
    notFound:
      'No order matches these two numbers. Check them, or sign in if you ordered with an account.',
    submit: 'Find order',
    another: 'Find another order',
  },
} satisfies typeof mn;
