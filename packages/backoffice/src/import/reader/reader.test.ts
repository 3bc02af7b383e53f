import { truncate } from 'node:fs/promises';

import iconv from 'iconv-lite';
import { afterAll, beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { createTestBackoffice } from '@avdar/dev/testing/backoffice';

const backoffice = await createTestBackoffice();
afterAll(backoffice.drop);
beforeEach(() => backoffice.query('DELETE FROM products'));

const CSV = 'id,name_mn,price\n007,Хөргөгч,1299900\nTV-1,LG 55" TV,899900\n';
const EXPECTED_PRODUCTS = [
  { id: '007', name_mn: 'Хөргөгч', price: 1_299_900 },
  { id: 'TV-1', name_mn: 'LG 55" TV', price: 899_900 },
];
const SHEET = [
  ['id', 'name_mn', 'price'],
  ['007', 'Хөргөгч', 1_299_900.0000000002],
  ['TV-1', 'LG 55" TV', '899,900₮'],
];

function listProducts() {
  return backoffice.query(
    'SELECT id, name_mn, price FROM products ORDER BY id',
  );
}

async function importWorkbook(dataBySheet, ...options) {
  const sheets = Object.entries(dataBySheet).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  const filePath = await backoffice.saveFile(
    'Products.XLSX',
    await writeXlsxFile(sheets).toBuffer(),
  );
  return backoffice.runCommand('import-products', filePath, ...options);
}

test.each(
  Object.entries({
    'a BOM and CRLF': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
    'mixed line ends': CSV.replace('\n', '\r').replace('\n', '\r\n'),
    'UTF-16 and tabs': Buffer.from(
      `\ufeff${CSV.replaceAll(',', '\t').replaceAll('\n', '\r\n')}`,
      'utf16le',
    ),
    'UTF-16, quotes and a leading space': Buffer.from(
      `\ufeff${CSV.replace('LG 55" TV', '"LG 55"" TV"').replace('Х', ' Х')}`,
      'utf16le',
    ),
    'big-endian UTF-16 and a space before a quoted cell': Buffer.from(
      `\ufeff${CSV.replace('1299900', ' "1,299,900"')}`,
      'utf16le',
    ).swap16(),
    'a sep= line and semicolons': `sep=;\n${CSV.replaceAll(',', ';').replace('1299900', '1,299,900₮')}`,
    'a title and empty rows': `"Avdar" price list, 2027\n\n${CSV.replace('\nTV', '\n,,\n  \nTV')}`,
    'other header spellings': CSV.replace(
      'id,name_mn,price',
      ' ID ,Name (MN),PRICE',
    ),
    'a space before a quoted cell': CSV.replace('1299900', ' "1,299,900"'),
    'trailing columns': CSV.replaceAll('\n', ',,\n'),
    'a trailing separator on data rows': CSV.replaceAll('00\n', '00,\n'),
    totals: `${CSV}Нийт,,"2,199,800"\n`,
    'no-break spaces': CSV.replace('1299900', '1\u00a0299\u202f900').replace(
      'LG ',
      'LG\u00a0',
    ),
    'a second export appended': CSV + CSV,
  }),
)('reads a CSV file with %s', async (_description, content) => {
  const { stdout } = await backoffice.importCsv('products', content);
  expect(stdout).toBe('2 created, 0 updated, 0 unchanged.\n');
  expect(await listProducts()).toEqual(EXPECTED_PRODUCTS);
});

test('asks for --encoding on a legacy code page, and then restores Ө and Ү', async () => {
  const content = iconv.encode(CSV.replaceAll('ө', 'є'), 'windows-1251');
  expect((await backoffice.importCsv('products', content)).stderr).toMatch(
    /Row 2 .*--encoding windows-1251/,
  );
  expect(
    (await backoffice.importCsv('products', content, '--encoding', 'mongolian'))
      .stderr,
  ).toContain('Unknown --encoding');
  await backoffice.importCsv('products', content, '--encoding', 'windows-1251');
  expect(await listProducts()).toEqual(EXPECTED_PRODUCTS);
});

test.each([
  ['saved as windows-1252', iconv.encode(CSV, 'windows-1252'), []],
  [
    'saved as windows-1251 without Ө',
    iconv.encode(CSV, 'windows-1251'),
    ['--encoding', 'windows-1251'],
  ],
  [
    'in UTF-8 and declared as windows-1251',
    CSV,
    ['--encoding', 'windows-1251'],
  ],
  [
    'opened as windows-1252 and saved again',
    iconv.decode(Buffer.from(CSV), 'windows-1252'),
    [],
  ],
])(
  'refuses the damaged names of a file %s',
  async (_description, content, options) => {
    const { stderr } = await backoffice.importCsv(
      'products',
      content,
      ...options,
    );
    expect(stderr).toMatch(
      /Row 2, column name_mn: .* a wrong encoding damaged/,
    );
    expect(await listProducts()).toEqual([]);
  },
);

test.each([
  ['', 'The file is empty'],
  ['id,price\n', 'no rows below its header'],
  ['sku,price\n1,5\n', 'no column id'],
  ['sku;price\n1;5\n', 'no column id'],
  ['id,prise\n1,5\n', 'no known column besides id'],
  ['id;prise\n1;5\n', 'no known column besides id'],
  ['id,price,Price\n1,5,6\n', 'Row 1, column price: the column appears twice'],
  [
    CSV.replace('1299900', '1,299,900'),
    'Row 2: the header has 3 cells and the row has 5; put quotes',
  ],
  [
    'id,name_mn,price,name_en,brand\nA,Ор,899,900\nB,Ор,500000\n',
    'Row 2: "899,900" may be one number or two cells',
  ],
  [
    CSV.slice(0, -9),
    'Row 3: the header has 3 cells and the row has 2; check that the file is complete',
  ],
  [
    `${CSV}Prepared by accounting\n`,
    'Row 4: the header has 3 cells and the row has 1; remove the row',
  ],
  [CSV.replace('Хөргөгч', '"Хөргөгч'), 'Row 2 has a cell that opens a quote'],
  [`${CSV}A,"Sofa,5\n`, 'Row 4 has a cell that opens a quote'],
  [
    CSV.replace('Хөргөгч', '#N/A'),
    'Row 2, column name_mn: "#N/A" is a spreadsheet error',
  ],
  [`${CSV}007,Хөргөгч,5\n`, 'Row 4, column id: "007" is a duplicate of row 2'],
])('refuses %j', async (content, expectedMessage) => {
  const { exitCode, stderr } = await backoffice.importCsv('products', content);
  expect(stderr).toContain(expectedMessage);
  expect(exitCode).toBe(1);
  expect(await listProducts()).toEqual([]);
});

test('numbers rows as a spreadsheet does, and stops at 200 errors', async () => {
  const { stderr } = await backoffice.importCsv(
    'products',
    `"A title\non three\nlines"\n\nid,name_mn,price\nA,"Two\nlines",5\n${'B,Sofa,free\n'.repeat(500)}`,
  );
  expect(stderr.match(/^Row \d+/gm)).toEqual(
    Array.from({ length: 200 }, (_, index) => `Row ${index + 5}`),
  );
  expect(stderr).toContain('at least 200 errors');
});

test('refuses a missing file, and an oversized one without reading it', async () => {
  const filePath = await backoffice.saveFile('large.csv', '');
  await truncate(filePath, 101 * 2 ** 20);
  expect(
    (await backoffice.runCommand('import-products', filePath)).stderr,
  ).toContain('limit of 100 MB');
  expect(
    (await backoffice.runCommand('import-products', `${filePath}.old`)).stderr,
  ).toContain('no such file');
});

test('finds the table in a workbook', async () => {
  await importWorkbook({
    Notes: [['Read me']],
    Prices: [['Price list'], [], ...SHEET],
  });
  expect(await listProducts()).toEqual(EXPECTED_PRODUCTS);
});

test('asks for --sheet when several sheets have the header', async () => {
  const workbook = { Old: SHEET.slice(0, 2), New: SHEET };
  expect((await importWorkbook(workbook)).stderr).toContain(
    '"Old", "New" with --sheet',
  );
  await importWorkbook(workbook, '--sheet', 'New');
  expect(await listProducts()).toEqual(EXPECTED_PRODUCTS);
});

test('refuses ids that a workbook turned into a date or rounded', async () => {
  const { stderr } = await importWorkbook({
    Sheet1: [
      [],
      SHEET[0],
      [{ value: new Date('2027-03-01'), format: 'd-mmm' }, 'Sofa', 5],
      [1234567890123450000, 'Bed', 5],
    ],
  });
  expect(stderr).toContain(
    'Row 3, column id: "2027-03-01" was stored as a date',
  );
  expect(stderr).toMatch(/Row 4, column id: .* rounded/);
});

test('explains a file that is not a workbook', async () => {
  const filePath = await backoffice.saveFile('renamed.xlsx', CSV);
  expect(
    (await backoffice.runCommand('import-products', filePath)).stderr,
  ).toContain('not a readable XLSX workbook');
});
