import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  createTestDatabase,
  insertProduct,
  startTestServer,
} from '@avdar/dev/testing/index';
import { formatProductQuery } from '@avdar/dev/testing/productQuery';

// The queries and product names are model-labelled.
const NAMES_BY_QUERY = {
  ковэй: 'Coway',
  хиквижн: 'Hikvision',
  сигейт: 'Seagate',
  зингер: 'Singer',
  стэнли: 'Stanley',
  югрин: 'Ugreen',
  'үс тэгшлэгч': 'Үсний индүү',
  '2 хүний ор': 'Зөөлөн ор',
  'усны фильтр': 'Ус цэвэршүүлэгч',
  'компьютерийн ширээ': 'Бичгийн ширээ',
};

let server;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  for (const nameMn of Object.values(NAMES_BY_QUERY))
    await insertProduct(testDatabase.database, { nameMn, nameEn: '' });
  server = await startTestServer({ testDatabase });
});
afterAll(() => server.close());

test.each(Object.entries(NAMES_BY_QUERY))(
  'the default synonym "%s" matches "%s"',
  async (q, expectedName) => {
    const { body } = await server.api.get(
      `/products?${formatProductQuery({ q })}`,
    );
    expect(body).toMatchObject({ fullMatchCount: 1, droppedWords: [] });
    expect(body.items[0].name.mn).toBe(expectedName);
  },
);
