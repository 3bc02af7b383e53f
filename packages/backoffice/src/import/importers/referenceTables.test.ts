import { afterAll, expect, test } from 'vitest';

import { createTestBackoffice } from '@avdar/dev/testing/backoffice';

const backoffice = await createTestBackoffice();
afterAll(backoffice.drop);

test.each([
  {
    kind: 'stores',
    contents: [
      'id;name_mn;province;lat\nerdenet;Эрдэнэт;Орхон аймаг;49,03\n',
      'id,active\nerdenet,үгүй\n',
    ],
    statement: 'SELECT * FROM stores',
    expectedRow: {
      name_mn: 'Эрдэнэт',
      province: 'MN-035',
      lat: 49.03,
      lng: null,
      active: false,
    },
  },
  {
    kind: 'delivery-zones',
    contents: [
      'Province,Fee,Free over,ETA days\nУБ,"10,000₮",500000,2 хоног\n',
      'province,free_over\nUlaanbaatar,\n',
    ],
    statement: 'SELECT * FROM delivery_zones',
    expectedRow: {
      province: 'MN-1',
      fee: 10_000,
      free_over: null,
      eta_days: 2,
    },
  },
  {
    kind: 'spec-definitions',
    contents: [
      'key,label_mn,filterable\nLeg Count,Хөлний тоо,no\n',
      'key,label_en\nleg_count,Legs\n',
    ],
    statement: "SELECT * FROM spec_definitions WHERE key = 'leg_count'",
    expectedRow: {
      label_mn: 'Хөлний тоо',
      label_en: 'Legs',
      filterable: false,
    },
  },
  {
    kind: 'spec-values',
    contents: [
      'key,value_mn,value_en\nwood,Хус,Brich\n',
      'key,value_mn,value_en\nwood,Хус,Birch\n',
    ],
    statement: "SELECT * FROM spec_values WHERE key = 'wood'",
    expectedRow: { value_mn: 'Хус', value_en: 'Birch' },
  },
  {
    kind: 'synonyms',
    contents: [
      'term,synonyms\nморин хуур,fiddle\n',
      'term,synonyms\nМорин хуур,"Fiddle, хуур"\n',
    ],
    statement: "SELECT * FROM search_synonyms WHERE term = 'морин хуур'",
    expectedRow: { synonyms: ['fiddle', 'хуур'] },
  },
])(
  'import-$kind creates, skips and updates a row',
  async ({
    kind,
    contents: [initialContent, updatedContent],
    statement,
    expectedRow,
  }) => {
    expect((await backoffice.importCsv(kind, initialContent)).stdout).toContain(
      '1 created',
    );
    expect((await backoffice.importCsv(kind, initialContent)).stdout).toContain(
      '1 unchanged',
    );
    expect((await backoffice.importCsv(kind, updatedContent)).stdout).toContain(
      '1 updated',
    );
    expect(await backoffice.query(statement)).toMatchObject([expectedRow]);
  },
);

test.each([
  [
    'id,name_mn\nnew,Шинэ\n',
    'column province: the row is new, so a value is required',
  ],
  [
    'id,name_mn,province\nnew,Шинэ,Paris\n',
    'column province: "Paris" is not a province',
  ],
  [
    'id,name_mn,province\nWarehouse,Агуулах,УБ\n',
    'column id: "Warehouse" is reserved',
  ],
  [
    'id,name_mn,province,lat,lng\nnew,Шинэ,УБ,106.9,47.9\n',
    'column lat: "106.9" is outside the range -90 to 90',
  ],
])('import-stores refuses %j', async (content, expectedMessage) => {
  expect((await backoffice.importCsv('stores', content)).stderr).toContain(
    `Row 2, ${expectedMessage}`,
  );
});
