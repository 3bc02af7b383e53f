import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatMoney, parseMoney } from './money';

test.each([
  [0, '0₮'],
  [999, '999₮'],
  [1_299_900, '1,299,900₮'],
  [-7500, '-7,500₮'],
])('formats %i as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  '2,000,000',
  '2 000 000',
  '2\u00a0000\u00a0000',
  '2000000₮',
  '₮ 2,000,000.00',
  '2.000.000',
  '2000000 төг',
  '2 000 000,00 MNT',
])('parses %j', text => {
  expect(parseMoney(text)).toBe(2_000_000);
});

test.each(['', '₮', '1.299', '12,50', '1,29,900', '-5', '1e6', '9'.repeat(20)])(
  'rejects %j',
  text => {
    expect(parseMoney(text)).toBeNull();
  },
);

test('parses every formatted amount', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), amount => {
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});
