import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '@avdar/dev/testing/index';
import { formatCartCode } from '@avdar/domain';

let shop, guest, code;

const issueCode = async () => (await guest.post('/cart/code')).body;
const resolveCode = async text =>
  (
    await shop.queryAsBackoffice('SELECT resolve_cart_code($1) AS key', [text])
  )[0].key;
const setRemainingTime = interval =>
  shop.query('UPDATE cart_codes SET expires_at = now() + $1 WHERE code = $2', [
    interval,
    code,
  ]);

beforeAll(async () => {
  shop = await startTestServer();
});
beforeEach(async () => {
  guest = await shop.createGuest();
  ({ code } = await issueCode());
});
afterAll(() => shop.close());

test("a guest's empty cart opens by its code, as scanned or typed", async () => {
  const groupedCode = formatCartCode(code);
  expect(groupedCode).toMatch(/^[1-9]\d{3} \d{4} \d{4}$/);
  for (const text of [
    code,
    `${code}\r\n`,
    groupedCode,
    groupedCode.replaceAll(' ', '-'),
    groupedCode.replaceAll(' ', '\u00a0'),
  ]) {
    expect(await resolveCode(text)).toBe(guest.ownerKey);
  }
});

test('no wrong digit or swap of two digits gives a valid code', async () => {
  const digits = [...code];
  const mistypedCodes = digits
    .flatMap((digit, index) => [
      ...[...'0123456789'].map(wrongDigit => digits.with(index, wrongDigit)),
      ...digits
        .slice(0, index)
        .map((otherDigit, otherIndex) =>
          digits.with(index, otherDigit).with(otherIndex, digit),
        ),
    ])
    .map(mistypedDigits => mistypedDigits.join(''))
    .filter(text => text !== code);
  for (const text of [
    ...mistypedCodes,
    code.slice(1),
    `${code}0`,
    '9'.repeat(40),
    'abc',
    '',
    null,
  ]) {
    await expect(resolveCode(text)).rejects.toThrow('CART_CODE_INVALID');
  }
});

test('a recent code is reused; an older one is replaced but valid until it expires', async () => {
  expect((await issueCode()).code).toBe(code);
  await setRemainingTime('9 minutes');
  const replacement = await issueCode();
  expect(replacement).toEqual({
    code: expect.not.stringMatching(code),
    expiresInSeconds: 900,
  });
  expect(await resolveCode(code)).toBe(guest.ownerKey);

  await setRemainingTime('-1 second');
  await expect(resolveCode(code)).rejects.toThrow('CART_CODE_EXPIRED');
});

test('a code follows the merge at sign-in', async () => {
  const user = await shop.signIn(undefined, guest);
  expect(await resolveCode(code)).toBe(user.ownerKey);
});
