import { expect, test } from 'vitest';

import { formatPhone, parsePhone } from './phone';

test.each([
  '99112233',
  '9911-2233',
  ' 9911 2233 ',
  '+976 9911 2233',
  '(+976) 9911‑2233',
  '97699112233',
  '0097699112233',
  '099112233',
  '\u202a+976\u00a09911\u00a02233\u202c',
])('parses %j', text => {
  expect(parsePhone(text)).toBe('+97699112233');
});

test('keeps a number that itself starts with 976', () => {
  expect(parsePhone('97612345')).toBe('+97697612345');
});

test.each(['', '9911223', '991122334', '11223344', '+7 99112233', '9911223a'])(
  'rejects %j',
  text => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('formats a number in two groups', () => {
  expect(formatPhone('+97699112233')).toBe('9911 2233');
});
