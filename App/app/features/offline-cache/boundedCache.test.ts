import { createMemoryStorage } from '../../../jest/createFakeServices';
import {
  createBoundedCache,
  MAX_ROW_COUNT,
  MAX_ROW_LENGTH,
  MAX_TOTAL_LENGTH,
} from './boundedCache';

let storage;
let cache;
beforeEach(() => {
  storage = createMemoryStorage();
  cache = createBoundedCache(storage);
});

test('a rewritten key keeps one row, whatever characters it has', async () => {
  await Promise.all([cache.write('a|b', 1), cache.write('a|b', 2)]);
  expect(await cache.read('a|b')).toBe(2);
  expect(storage.rows.size).toBe(1);
});

test.each([
  ['row count', 'x', MAX_ROW_COUNT],
  [
    'total length',
    'x'.repeat(MAX_ROW_LENGTH - 2),
    MAX_TOTAL_LENGTH / MAX_ROW_LENGTH,
  ],
])(
  'the oldest row is evicted beyond the %s',
  async (_limit, value, capacity) => {
    for (let index = 0; index <= capacity; index++)
      await cache.write(`key${index}`, value);
    expect(storage.rows.size).toBe(capacity);
    expect(await cache.read('key0')).toBeUndefined();
    expect(await cache.read('key1')).toBe(value);
  },
);

test('an oversized value is not stored and removes the outdated one', async () => {
  await cache.write('key', 'small');
  await cache.write('key', 'x'.repeat(MAX_ROW_LENGTH));
  expect(storage.rows.size).toBe(0);
});

test('corrupt rows, rows of another version and storage failures are cache misses', async () => {
  await cache.write('key', 123);
  storage.rows.set([...storage.rows.keys()][0], '{"a').set('0|1|1|old', '1');
  expect([await cache.read('key'), await cache.read('old')]).toEqual([
    undefined,
    undefined,
  ]);

  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await cache.write('key', 1);
  await cache.write('key', 2);
  expect([...storage.rows.values()]).toEqual(['2']);
});
