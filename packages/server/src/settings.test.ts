import { expect, test } from 'vitest';

import { parseSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/avdar',
  PUBLIC_URL: 'https://shop.example/',
  MEDIA_DIRECTORY: 'media',
  QPAY_BASE_URL: 'https://qpay.example/v2',
  QPAY_USERNAME: 'username',
  QPAY_PASSWORD: 'password',
  QPAY_INVOICE_CODE: 'CODE',
  SMS_GATEWAY_URL: 'https://sms.example/send',
};

test.each(Object.keys(ENVIRONMENT))(
  'names %s among the missing settings',
  name => {
    expect(() => parseSettings({ DATABASE_URL: '' })).toThrow(
      `${name}: missing`,
    );
  },
);

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'shop.example'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name}: `,
  );
});

test('trusts no proxy by default', () => {
  expect(parseSettings(ENVIRONMENT)).toMatchObject({
    port: 3000,
    publicUrl: 'https://shop.example',
    trustedProxies: [],
  });
});
