import { type Page, type Suggestion, suggestionSchema } from '@avdar/domain';

import { insertProduct } from './factories';
import type { TestDatabase } from './testDatabase';
import { startTestServer, type TestServer } from './testServer';

type ProductRow = [
  id: string,
  brandId: string,
  categoryId: string,
  nameMn: string,
  specs: Record<string, string>,
];

export const SMALL_CATALOG: ProductRow[] = [
  [
    'tv-55',
    'Samsung',
    'tv',
    'Samsung WV-9496MG телевизор',
    { screen_size: '55 inch', color: 'Хар', wifi: 'Тийм' },
  ],
  [
    'tv-55-sold-out',
    'Sony',
    'tv',
    'Sony MG-9496WV телевизор',
    { screen_size: '55"', color: 'black' },
  ],
  [
    'tv-65',
    'Samsung',
    'tv',
    'Samsung WV-9497MG телевизор',
    { screen_size: '65', color: 'Цагаан', wifi: 'Үгүй' },
  ],
  [
    'tv-100',
    'LG',
    'tv',
    'LG AB-5500CD телевизор',
    { screen_size: '100 инч', hdr_format: 'HDR10' },
  ],
  [
    'stand',
    'Altai',
    'stands',
    'Altai TV-1200LG телевизорын тавиур',
    { width: '55 cm' },
  ],
  [
    'phone-256',
    'Apple',
    'phones',
    'Apple iPhone 16 Pro гар утас',
    { storage: '256GB' },
  ],
  [
    'phone-1024',
    'Apple',
    'phones',
    'Apple iPhone 16 Pro гар утас',
    { storage: '1 TB' },
  ],
  ['case', 'Spigen', 'cases', 'iPhone гэр', { compatibility: 'iPhone' }],
  ['fan', 'Midea', 'other', 'Midea сэнс', {}],
  ['near-fan', 'Midea', 'other', 'Midea LG-7310XY сэнж', {}],
  ['fryer', 'Philips', 'other', 'Philips HD9252/90 шарагч', {}],
  ['coffee-maker', 'DeLonghi', 'other', 'ECAM22.110.B кофе чанагч', {}],
  ['frame', 'Altai', 'other', 'Зургийн жааз', {}],
  ['hair', 'Midea', 'other', 'Үс тайрагч', {}],
  ['water', 'Midea', 'other', 'Ус шүүгч', {}],
  ['oak-desk', 'Altai', 'desks', 'Oak writing desk', {}],
  ['scattered-desk', 'Altai', 'desks', 'Writing pad oak desk', {}],
  ['pine-desk', 'Altai', 'desks', 'Pine desk with chair', {}],
  ['oak-chair', 'Altai', 'chairs', 'Oak desk chair', {}],
  ['wardrobe-2', 'Altai', 'other', 'Хоёр хаалгатай шкаф', {}],
  ['wardrobe-3', 'Altai', 'other', 'Гурван хаалгатай шкаф', {}],
  ['velvet-chair', 'Altai', 'chairs', 'Velvet dining chair', {}],
];

/** Starts a server with a few products, each of which isolates one search rule. */
export async function startSmallCatalogServer(
  testDatabase: TestDatabase,
): Promise<TestServer> {
  await testDatabase.query(`
    INSERT INTO categories (id, parent_id, name_mn, name_en) VALUES
      ('media', NULL, 'Дүрс, дуу', 'Video & audio'), ('tv', 'media', 'Телевизор', 'Televisions'),
      ('stands', NULL, 'Телевизорын тавиур', 'Television stands'), ('phones', NULL, 'Гар утас', 'Smartphones'),
      ('cases', NULL, 'Гар утасны гэр', 'Phone Cases'), ('other', NULL, 'Бусад', 'Other'),
      ('desks', NULL, 'Ажлын ширээ', 'Desks'), ('chairs', NULL, 'Сандал', 'Chairs')`);
  for (const [id, brandId, categoryId, nameMn, specs] of SMALL_CATALOG) {
    const stock = { warehouse: id.endsWith('sold-out') ? 0 : 1 };
    await insertProduct(testDatabase.database, {
      id,
      brandId,
      categoryId,
      nameMn,
      nameEn: '',
      specs,
      stock,
    });
  }
  return startTestServer({ testDatabase });
}

export async function fetchSuggestions(
  { api }: TestServer,
  q: string,
  language = 'mn',
): Promise<Suggestion[]> {
  const { body } = await api.get<Page<unknown>>(
    `/suggestions?${new URLSearchParams({ q, language })}`,
  );
  return suggestionSchema.array().parse(body.items);
}
