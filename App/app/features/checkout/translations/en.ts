import type mn from './mn';

export default {
  method: 'Delivery or pickup',
  amountDue: 'To pay',
  addressNotSaved:
    'The order is placed, but its address was not added to your saved addresses.',
  placeOrder: 'Place order',
  offline: 'Connect to the internet to place your order.',
  syncing: 'Saving your cart changes…',
  pendingOrder: 'You have an unpaid order. A new order replaces it.',
  address: {
    title: 'Delivery address',
    new: 'New address',
    save: 'Save this address',
    eta_one: 'Arrives within {{count}} day of payment.',
    eta_other: 'Arrives within {{count}} days of payment.',
    sameDay: 'Arrives on the day of payment.',
    freeOver: 'Free delivery from {{amount}}.',
  },
  stores: {
    title: 'Pickup store',
    footnote: 'Pickup is free.',
    choose: 'Choose a store to continue.',
    none: 'No store has these items now. Choose delivery instead.',
    hasAll: 'Everything in stock',
    lacks_one: 'Short of {{count}} item',
    lacks_other: 'Short of {{count}} items',
    showAll: 'Show all {{total}} stores',
  },
  shortage: {
    onlyAvailable: 'Only {{qty}} available',
    noneAvailable: 'Out of stock',
    delivery_one: 'We do not have enough of {{count}} item for delivery.',
    delivery_other: 'We do not have enough of {{count}} items for delivery.',
    pickup_one: 'The selected store does not have enough of {{count}} item.',
    pickup_other: 'The selected store does not have enough of {{count}} items.',
    others_one: '{{count}} other item is also short.',
    others_other: '{{count}} other items are also short.',
    kept_one: '{{count}} item stays in your cart for a later order.',
    kept_other: '{{count}} items stay in your cart for a later order.',
    keptTitle: 'Stays in your cart',
    orderRest: 'Order the other items',
    editCart: 'Edit cart',
  },
  contact: {
    title: 'Your details',
    name: 'Your name',
    invalidName: 'Enter your name.',
    phone: 'Your phone number',
    phoneHint: 'You will need it to look up this order.',
    signIn: 'Sign in to earn points',
  },
  points: {
    title: 'Points',
    use: 'Use my points',
    balance: 'Balance: {{points}}',
    amount: 'Points to use',
    limit: 'Up to {{points}} on this order. One point is 1₮.',
    correct: 'Correct the number of points to use.',
    invalid: 'Enter a whole number.',
  },
  review: {
    badge: 'Changed',
    removed: 'No longer in your cart',
    action: 'Review changes',
  },
  errors: {
    CART_EMPTY: 'Your cart is empty',
    CART_CHANGED:
      'Your cart has changed. Check the items and the total before ordering.',
    TOTAL_CHANGED:
      'The total has changed, so nothing was ordered. Check the new total.',
    INSUFFICIENT_STOCK: 'There is not enough stock for this order.',
    INSUFFICIENT_POINTS:
      'Your points balance has changed. Check the new total.',
    DELIVERY_UNAVAILABLE:
      'We cannot deliver to this province now. Choose another address or pickup.',
    STORE_UNAVAILABLE: 'This store is closed. Choose another one.',
    ORDER_ALREADY_PAID: 'Your previous order has been paid.',
  },
} satisfies typeof mn;
