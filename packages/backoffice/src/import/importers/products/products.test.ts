import { existsSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { createPool } from '@avdar/database';
import { createTestBackoffice } from '@avdar/dev/testing/backoffice';
import { getProductImageUrl } from '@avdar/domain';

const backoffice = await createTestBackoffice();
const { query } = backoffice;
afterAll(backoffice.drop);

const CATALOG = `id,name_mn,name_en,brand,category_mn,category_en,price,warranty_months,promoted,spec:color,spec:width
007,Буйдан,Sofa,Avdar,Буйдан,Sofa,2000000,12 сар,тийм,Хар,220 cm
TV-1,Телевизор,Television,LG,Телевизор,Television,900000,24,,Хар,
`;

function importProducts(content, ...options) {
  return backoffice.importCsv('products', content, ...options);
}

async function getProduct(id) {
  return (await query('SELECT * FROM products WHERE id = $1', [id]))[0];
}

function listRowVersions() {
  return query(
    'SELECT id, xmin::text FROM products UNION SELECT id, xmin::text FROM brands UNION SELECT id, xmin::text FROM categories ORDER BY id',
  );
}

function listCategories() {
  return query(
    'SELECT id, parent_id, name_mn, name_en FROM categories ORDER BY id',
  );
}

async function collectNotifications(operation) {
  const pool = createPool(backoffice.databaseUrl);
  const client = await pool.connect();
  const notifications = [];
  client.on('notification', ({ channel, payload }) =>
    notifications.push(`${channel} ${payload}`),
  );
  await client.query('LISTEN products; LISTEN catalog_definitions');
  await operation();
  // Notifications arrive in commit order.
  await client.query("NOTIFY products, 'end'");
  await expect.poll(() => notifications.at(-1)).toBe('products end');
  client.release();
  await pool.end();
  return notifications.slice(0, -1);
}

beforeEach(async () => {
  await query(
    'DELETE FROM products; DELETE FROM brands; DELETE FROM categories',
  );
  await importProducts(CATALOG);
});

test('creates products with their brands, categories and specifications', async () => {
  expect(await getProduct('007')).toMatchObject({
    name_mn: 'Буйдан',
    name_en: 'Sofa',
    brand_id: 'avdar',
    category_id: 'sofa',
    price: 2_000_000,
    warranty_months: 12,
    promoted: true,
    active: true,
    specs: { color: 'Хар', width: '220 cm' },
  });
});

test('a file of id and price changes and announces only the prices that differ', async () => {
  const sofa = await getProduct('007');
  const notifications = await collectNotifications(async () => {
    const { stdout } = await importProducts(
      'id,price\n007,1900000\nTV-1,900000\n',
    );
    expect(stdout).toBe('0 created, 1 updated (price: 1), 1 unchanged.\n');
  });
  expect(await getProduct('007')).toEqual({ ...sofa, price: 1_900_000 });
  expect(notifications).toEqual(['products ["007"]']);
});

test('importing the same content again writes and announces nothing', async () => {
  const rowVersions = await listRowVersions();
  expect(
    await collectNotifications(() =>
      importProducts(CATALOG.replace(',LG,', ',lg,')),
    ),
  ).toEqual([]);
  expect(await listRowVersions()).toEqual(rowVersions);
});

test('a blank cell clears what can be empty and keeps what cannot', async () => {
  const sofa = await getProduct('007');
  await importProducts(
    'id,name_mn,name_en,brand,category_mn,warranty_months,promoted,active,Spec:Color,spec:seats\n007,,,,,,,,,3\n',
  );
  expect(await getProduct('007')).toEqual({
    ...sofa,
    name_en: '',
    promoted: false,
    specs: { width: '220 cm', seats: '3' },
  });
});

test('lists every error and applies none of the valid rows', async () => {
  const rowVersions = await listRowVersions();
  const { exitCode, stderr } = await importProducts(
    `id,name_mn,brand,price,active\n007,Буйдан,Sony,5,\nA,,,5,\nB,Ор,,abc,perhaps\nC,${'x'.repeat(501)},,5,\n`,
  );
  expect(stderr.match(/^Row \d+, column \w+/gm)).toEqual([
    'Row 3, column name_mn',
    'Row 4, column price',
    'Row 4, column active',
    'Row 5, column name_mn',
  ]);
  expect(stderr).toContain('The file has 4 errors. Nothing was changed.');
  expect(exitCode).toBe(1);
  expect(await listRowVersions()).toEqual(rowVersions);
});

test('--dry-run counts the changes without writing', async () => {
  const rowVersions = await listRowVersions();
  const { stdout, stderr } = await importProducts(
    'id,name_mn,brand,price\n007,Буйдан,Sony,5\nA,Ор,Sony,5\n',
    '--dry-run',
  );
  expect(stdout).toBe(
    'Dry run, nothing was changed: 1 created, 1 updated (brand_id: 1; price: 1), 0 unchanged.\n',
  );
  expect(stderr).toContain('Comparing products: 2 of 2');
  expect(await listRowVersions()).toEqual(rowVersions);
});

test('accepts a long English-only name without brand or category', async () => {
  const name = `"Aria" 72'' \\ {sofa}, ${'x'.repeat(240)}`;
  const { stderr } = await importProducts(
    `id,name_mn,name_en,brand,category_en,price,cost\nW1,,"${name.replaceAll('"', '""')}",,,5,4\n`,
  );
  expect(await getProduct('W1')).toMatchObject({
    name_mn: name,
    name_en: name,
    brand_id: 'no-brand',
    category_id: 'other',
  });
  expect(stderr.match(/^Warning: /gm)).toHaveLength(3);
});

test('notices an id that lost its leading zeros, unless the file has both', async () => {
  expect(
    (await importProducts('id,name_mn,price\n7,Буйдан,5\n')).stderr,
  ).toContain('"7" looks like product "007"');
  expect(
    (await importProducts('id,name_mn,price\n7,Ор,5\n007,Буйдан,5\n')).stdout,
  ).toContain('1 created, 1 updated');
});

test('concurrent imports of the same new rows both succeed', async () => {
  const filePath = await backoffice.saveFile(
    'new.csv',
    'id,name_mn,brand,price\nA,Ор,Sony,5\n',
  );
  const results = await Promise.all(
    [1, 2].map(() => backoffice.runCommand('import-products', filePath)),
  );
  expect(results.map(result => result.stdout.slice(0, 9)).sort()).toEqual([
    '0 created',
    '1 created',
  ]);
});

describe('categories', () => {
  const HEADER = 'id,name_mn,price,parent_category_en,category_en\n';

  test('gives an existing category a parent, but never makes a cycle', async () => {
    await importProducts(
      `${HEADER}A,a,5,Furniture,Sofa\nB,b,5,Sofa,Furniture\n`,
    );
    expect(await listCategories()).toMatchObject([
      { id: 'furniture', parent_id: null },
      { id: 'furniture-2', parent_id: 'sofa' },
      { id: 'sofa', parent_id: 'furniture' },
      { id: 'television' },
    ]);
  });

  test('reports a moved category, and leaves a department in place', async () => {
    const { stderr } = await importProducts(
      `${HEADER}A,a,5,Furniture,Sofa\nB,b,5,Kids,Furniture\n`,
    );
    expect(stderr).toContain(
      'The parent of category sofa changes to "furniture".',
    );
    expect(await listCategories()).toMatchObject([
      { id: 'furniture', parent_id: null },
      { id: 'furniture-2', parent_id: 'kids' },
      { id: 'kids' },
      { id: 'sofa', parent_id: 'furniture' },
      { id: 'television' },
    ]);
  });

  test('keeps subcategories of one name apart', async () => {
    await importProducts(
      `${HEADER}A,a,5,Sofa,Accessories\nB,b,5,Television,Accessories\n`,
    );
    expect((await getProduct('B')).category_id).toBe('accessories-2');
    expect(
      (await importProducts(`${HEADER}B,b,5,,Accessories\n`)).stdout,
    ).toContain('1 unchanged');
    expect(
      (await importProducts(`${HEADER}C,c,5,,Accessories\n`)).stderr,
    ).toContain('several categories are named "Accessories"');
  });

  test('translates a category that came from an English-only file', async () => {
    await importProducts(`${HEADER}A,a,5,,Bed\n`);
    await importProducts('id,category_mn,category_en\nA,Ор,Bed\n');
    expect(await listCategories()).toContainEqual({
      id: 'bed',
      parent_id: null,
      name_mn: 'Ор',
      name_en: 'Bed',
    });
    expect((await getProduct('A')).category_id).toBe('bed');
  });
});

describe('images', async () => {
  const mediaDirectory = path.join(backoffice.directory, 'media');
  const photo = sharp({
    create: { width: 1600, height: 800, channels: 3, background: 'teal' },
  }).withMetadata({ orientation: 6 });
  await backoffice.saveFile('photos/sofa 1.jpg', await photo.jpeg().toBuffer());

  test('stores upright renditions, and only outside a dry run', async () => {
    const content = 'id,images\n007,photos\\sofa 1.jpg\n';
    expect(
      (await importProducts(content, '--media-directory', '')).stderr,
    ).toContain('MEDIA_DIRECTORY');
    await importProducts(
      content,
      '--media-directory',
      mediaDirectory,
      '--dry-run',
    );
    expect(existsSync(mediaDirectory)).toBe(false);

    await importProducts(content, '--media-directory', mediaDirectory);
    const [url] = (await getProduct('007')).images;
    for (const size of [160, 480, 1200]) {
      const metadata = await sharp(
        path.join(backoffice.directory, getProductImageUrl(url, size)),
      ).metadata();
      expect(metadata).toMatchObject({
        format: 'webp',
        width: size / 2,
        height: size,
      });
      expect(metadata.exif).toBeUndefined();
    }
    expect((await importProducts(content, '--dry-run')).stdout).toContain(
      '1 unchanged',
    );
    expect((await importProducts(`id,images\n007,${url}\n`)).stdout).toContain(
      '1 unchanged',
    );
  });

  test.each([
    ['missing.jpg', 'no such file'],
    ['products.csv', 'is not a readable image'],
    ['../sofa.jpg', 'is outside the directory'],
    ['https://example.invalid/sofa.jpg', 'is a web address'],
  ])('refuses %s', async (reference, expectedCause) => {
    const { stderr } = await importProducts(
      `id,images\n007,${reference}\n`,
      '--media-directory',
      mediaDirectory,
    );
    expect(stderr).toMatch(
      new RegExp(`Row 2, column images: .*${expectedCause}`),
    );
  });
});

test('reads a warranty in years, and warns of a label that is used as a specification key', async () => {
  const { stderr } = await importProducts(
    'id,name_mn,price,warranty_months,spec:Өнгө\nBED,Ор,500000,2 жил,Хар\n',
  );

  expect(await getProduct('BED')).toMatchObject({ warranty_months: 24 });
  expect(stderr).toContain('the existing one is "spec:color"');
});
