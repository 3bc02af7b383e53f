import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '@avdar/dev/testing/index';
import { TEST_ADDRESS } from '@avdar/dev/testing/orders';
import { MAX_ADDRESS_COUNT } from '@avdar/domain';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createAddress = async (customer, fields) =>
  (await customer.post('/addresses', { ...TEST_ADDRESS, ...fields })).body;
const listAddresses = async customer =>
  (await customer.get('/addresses')).body.items;
const listDefaultLabels = async customer =>
  (await listAddresses(customer))
    .filter(({ isDefault }) => isDefault)
    .map(({ label }) => label);

test('an address is stored in its canonical form', async () => {
  const customer = await server.signIn();
  await createAddress(customer, {
    label: ' Гэр ',
    province: 'ulaanbaatar',
    district: 'Bayanzurkh',
    khoroo: '15-р хороо',
    phone: '9911-2233',
  });
  expect(await listAddresses(customer)).toMatchObject([
    { ...TEST_ADDRESS, label: 'Гэр', isDefault: true },
  ]);
});

test.each([
  { province: 'Atlantis' },
  { province: 'MN-035' },
  { khoroo: '99' },
  { detail: '  ' },
  { phone: '1234' },
  { label: 'a\0b' },
])('an address with %j is refused', async fields => {
  expect((await createAddress(await server.signIn(), fields)).error.code).toBe(
    'INVALID_REQUEST',
  );
});

test('exactly one address is the default through additions, edits and deletions', async () => {
  const customer = await server.signIn();
  const home = await createAddress(customer, { label: 'home' });
  const work = await createAddress(customer, { label: 'work' });
  await createAddress(customer, { label: 'parents' });
  await customer.put(`/addresses/${home.id}`, { ...home, isDefault: false });
  expect(await listDefaultLabels(customer)).toEqual(['home']);

  await customer.put(`/addresses/${work.id}`, { ...work, isDefault: true });
  expect(await listDefaultLabels(customer)).toEqual(['work']);

  await customer.delete(`/addresses/${work.id}`);
  expect(await listDefaultLabels(customer)).toEqual(['parents']);
});

test('parallel requests keep one default and respect the limit', async () => {
  const customer = await server.signIn();
  const results = await Promise.all(
    Array.from({ length: MAX_ADDRESS_COUNT + 2 }, () =>
      createAddress(customer, { isDefault: true }),
    ),
  );
  expect(results.flatMap(({ error }) => error?.code ?? [])).toEqual([
    'ADDRESS_LIMIT_REACHED',
    'ADDRESS_LIMIT_REACHED',
  ]);
  expect(await listDefaultLabels(customer)).toHaveLength(1);
  const [address] = await listAddresses(customer);
  expect((await customer.put(`/addresses/${address.id}`, address)).status).toBe(
    200,
  );
});

test('a repeated request with an id saves one address', async () => {
  const customer = await server.signIn();
  const id = randomUUID();
  await Promise.all([
    createAddress(customer, { id }),
    createAddress(customer, { id }),
  ]);
  expect(await listAddresses(customer)).toHaveLength(1);
});

test("a customer cannot read, replace or delete another's address", async () => {
  const [owner, otherCustomer] = [await server.signIn(), await server.signIn()];
  const address = await createAddress(owner, { label: 'home' });

  expect(await listAddresses(otherCustomer)).toEqual([]);
  expect(
    (await otherCustomer.put(`/addresses/${address.id}`, TEST_ADDRESS)).status,
  ).toBe(404);
  expect((await otherCustomer.delete(`/addresses/${address.id}`)).status).toBe(
    404,
  );
  await createAddress(otherCustomer, {
    id: address.id,
    userId: owner.ownerKey,
    label: 'replaced',
  });
  expect(await listAddresses(owner)).toEqual([address]);
});
