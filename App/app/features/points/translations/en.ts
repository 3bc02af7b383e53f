import type mn from './mn';

export default {
  balance: 'Your points',
  rules:
    'Every purchase earns 1% in points. One point is worth 1₮, and points can pay for up to half of the subtotal.',
  reasons: {
    earn: 'Earned',
    spend: 'Spent',
    refund: 'Returned',
    reversal: 'Purchase cancelled',
  },
  empty: {
    title: 'No points history yet',
    message: 'Points are added when you receive an order.',
  },
} satisfies typeof mn;
