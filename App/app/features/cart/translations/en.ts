import type mn from './mn';

export default {
  empty: {
    title: 'Your cart is empty',
    message:
      'What you add in the app, on the website or in a store appears here.',
    browse: 'Browse products',
  },
  unpaidOrder: 'Your order is waiting for payment.',
  line: {
    unitPrice: '{{price}} each',
    priceDecreased: 'Price down from {{price}}',
    priceIncreased: 'Price up from {{price}}',
    delivery: 'Delivery',
    noDelivery: 'No delivery',
    pickup_one: 'In {{count}} store',
    pickup_other: 'In {{count}} stores',
    noPickup: 'No pickup',
    channel: {
      app: 'Added in the app',
      web: 'Added on the website',
      store: 'Added in store',
    },
    pending: 'Not synced yet',
    limited: 'Only {{qty}} available',
    soldOut: 'Sold out',
    inactive: 'No longer available',
    changeTo: 'Change to {{qty}}',
    removeFromCart: 'Remove from cart',
    removeAnyway: 'Remove anyway',
  },
  summary: {
    subtotal: 'Subtotal',
    itemCount_one: '{{count}} item',
    itemCount_other: '{{count}} items',
    checkout: 'Checkout',
  },
  fulfilment: {
    delivery: 'Home delivery',
    pickup: 'Store pickup',
    stores_one: 'Everything is in stock at {{count}} store',
    stores_other: 'Everything is in stock at {{count}} stores',
    noStore: 'No single store has everything',
    nothingInStores: 'No store has enough stock right now',
    feeNote: 'Any delivery fee is shown at checkout.',
    partialNote:
      'At checkout you can order what a store has and keep the rest in your cart.',
  },
  supply: {
    all: 'Everything is in stock',
    some: '{{suppliedCount}} of {{lineCount}} items in stock',
    none: 'Not enough in stock',
  },
  cartCode: {
    title: 'Cart code',
    prompt: 'Shopping in a store?',
    hint: 'Show the cashier your code',
    qrLabel: 'QR code of your cart',
    validity: 'Valid for {{duration}}',
    explanation:
      'With this code, the cashier can add to your cart and spend your points. Do not show it to anyone else.',
    guestExplanation:
      'With this code, the cashier can add to your cart and sell it to you.',
    pending: 'The cashier cannot see your latest changes until they sync.',
  },
  merge: {
    title: 'We combined your carts',
    capped:
      '{{name}}: reduced from {{requestedQty}} to {{qty}}, the most available.',
    omitted: '{{name}}: left out, because your cart is full.',
  },
  rejections: {
    CART_LINE_CHANGED:
      'This item was changed in a store or on another device, so your change was not applied.',
    CART_FULL: 'Not added: a cart holds up to {{maxLines}} different products.',
    QUANTITY_LIMIT_EXCEEDED:
      'Not added: a cart holds up to {{maxQty}} of one product.',
    PRODUCT_NOT_FOUND: 'Not added: this product is no longer in our catalog.',
    PRODUCT_UNAVAILABLE: 'Not added: this product is no longer available.',
    other: 'Your change could not be saved. Check the item and try again.',
  },
  sync: {
    offline:
      'Your changes will sync when you are back online. Checkout needs a connection.',
    retrying: 'Your cart could not be synced. We will keep trying.',
    storageError:
      'Your changes could not be saved on this device. Keep Avdar open until they sync.',
  },
  toast: {
    removed_one: 'Removed from your cart',
    removed_other: '{{count}} items removed from your cart',
    rejected: 'A change to your cart was not applied',
    adjusted: 'Some quantities in your cart were reduced',
    viewCart: 'View cart',
  },
} satisfies typeof mn;
