import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTestDatabase, startTestServer } from '@avdar/dev/testing/index';
import { formatProductQuery } from '@avdar/dev/testing/productQuery';
import {
  insertSearchCatalog,
  PRODUCT_TYPES,
} from '@avdar/dev/testing/searchCatalog';

// The queries and their expected results are model-labelled.
let server;
beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  await insertSearchCatalog(testDatabase.database);
  server = await startTestServer({ testDatabase });
});
afterAll(() => server.close());

const searchProducts = async (q, limit = 10) =>
  (await server.api.get(`/products?${formatProductQuery({ q, limit })}`)).body;

/** Returns the queries whose first ten results are not all of the expected category. */
async function findFailures(queriesByCategory) {
  const failures = [];
  for (const [categoryId, queries] of Object.entries(queriesByCategory)) {
    for (const query of new Set(
      Array.isArray(queries) ? queries : queries.split(', '),
    )) {
      const { items } = await searchProducts(query);
      const actual = [...new Set(items.map(item => item.categoryId))].join();
      if (actual !== categoryId)
        failures.push(`${query}: expected ${categoryId}, got ${actual}`);
    }
  }
  return failures;
}

const deriveQueries = createQueries =>
  Object.fromEntries(
    PRODUCT_TYPES.map(({ mn, en }) => [
      en,
      createQueries(mn.toLowerCase(), en.toLowerCase()),
    ]),
  );

/** Each of the space-separated `rules` is a letter followed by its replacement; later rules win. */
function replaceLetters(text, rules) {
  const replacements = new Map(
    rules.split(' ').map(rule => [rule[0], rule.slice(1)]),
  );
  return [...text].map(letter => replacements.get(letter) ?? letter).join('');
}

const MONGOLIAN_LAYOUT =
  "фq цw уe жr эt нy гu шi үo зp к[ ъ] йa ыs бd өf аg хh рj оk лl д; п' яz чx ёc сv мb иn тm ь, в. ю/ е- щ=";
const LATIN_SPELLING =
  'аa бb вv гg дd еe ёyo жj зz иi йi кk лl мm нn оo өu пp рr сs тt уu үu фf хh цts чch шsh ыii ьi эe юyu яya';
const LATIN_VARIANTS = [
  'хh',
  'хkh өo ыy ь',
  'хx цc вw үv өo',
  'хkh өö үü ыy жzh',
  "өq үv ыi йy ь' еye",
  'өoe үue',
];

describe('every product type is found', () => {
  test.each([
    ['by its name in either language', (mn, en) => [mn, mn.toUpperCase(), en]],
    [
      'in the English plural',
      (_, en) => [
        en.replace(/(ch)$/, '$1e').replace(/f$/, 've').replace(/s?$/, 's'),
      ],
    ],
    [
      'with substitutes for ө and ү',
      mn =>
        ['өо үу', 'өу үу', 'өє үv', 'өθ үї', 'өɵ үY', 'өѳ үұ'].map(rules =>
          replaceLetters(mn, rules),
        ),
    ],
    [
      'with the keyboard left in QWERTY',
      mn => [replaceLetters(mn, MONGOLIAN_LAYOUT)],
    ],
    [
      'in each common Latin spelling',
      mn =>
        LATIN_VARIANTS.map(rules =>
          replaceLetters(mn, `${LATIN_SPELLING} ${rules}`),
        ),
    ],
    [
      'in Latin letters with short vowels',
      mn => [replaceLetters(mn, LATIN_SPELLING).replace(/(.)\1/g, '$1')],
    ],
    [
      'with its words joined',
      (...names) => names.map(name => name.replaceAll(' ', '')),
    ],
    [
      'with a word split',
      (...names) => names.map(name => name.replace(/(\S{4})(\S{4,})/, '$1 $2')),
    ],
    [
      'with a missing, swapped or doubled letter',
      (...names) =>
        names.flatMap(name =>
          ['$1$3', '$1$3$2', '$1$2$2$3'].map(edit =>
            name.replace(/(\S{3})(\S)(\S)(?=\S)/, edit),
          ),
        ),
    ],
  ])('%s', async (_, createQueries) => {
    expect(await findFailures(deriveQueries(createQueries))).toEqual([]);
  });
});

test('plural and case endings are removed, also where they drop a vowel', async () => {
  expect(
    await findFailures({
      Chair: 'сандлууд, сандалнууд, сандлыг, sandluud, сандлаас',
      Bed: 'орууд, орнууд, ornuud, ороос, орыг',
      Sofa: 'буйдангууд, буйдануудын, буйданг, буйданыг, buidanguud, буйдантай',
      Curtain: 'хөшгүүд, хөшигнүүд, хөшгийг, hushguud',
      Duvet: 'хөнжлүүд, хөнжлийн',
      Mirror: 'толинууд, толиуд, толины, toliud',
      Mouse: 'хулганууд, хулганыг, mice',
      Iron: 'индүүнүүд, индүүгээр',
      Headphones: 'чихэвчнүүд, чихэвчүүд, чихэвчийг, headphone',
      Smartwatch: 'ухаалаг цагнууд, ухаалаг цагууд',
      Wardrobe: 'хувцасны шүүгээнүүд, хувцсны шүүгээ',
      Laptop: 'зөөврийн компьютерууд, зөөврийн компьютерүүд',
      Freezer: 'хөлдөөгчнүүд, хөлдөөгчид, huldoogchnuud',
      'Table lamp': 'ширээний гэрлүүд, ширээний гэрлийг',
      'Washing machine':
        'угаалгын машинууд, угаалгын машиныг, ugaalgiin mashinuud',
    }),
  ).toEqual([]);
});

test('colloquial, Russian and English words find a type in any spelling or layout', async () => {
  expect(
    await findFailures({
      'Vacuum cleaner':
        'пылесос, пылесосы, pylesos, pilesos, пылисос, gsktcjc, hoover, vacuum',
      'Vacuum cleaner bag': 'пылесосны уут, мешок для пылесоса',
      'Washing machine':
        'стиральная машина, стиралка, washer, cnbhfkmyfz vfibyf, стиральня машина',
      Laptop: 'нөүтбүүк, ноутбук, notebook, noutbuk, нотбук, yjen,er',
      'Laptop bag': 'notebook bag, нөүтбүүкний цүнх, сумка для ноутбука',
      Sofa: 'диван, divan, couch, couches, lbdfy',
      'Sofa cover': 'couch cover, диваны бүтээлэг, буйдангийн бүрээс',
      Wardrobe: 'шкаф, shkaf, closet',
      Headphones: 'наушники, naushnik, earbuds',
      'Electric kettle': 'чайник, данх, danh, kettle',
      'Microwave oven': 'микроволновка, microwave, печь свч',
      'Electric stove': 'плитк, плита, plitka',
      'Hair dryer': 'фен, үс хатаагч, blow dryer',
      'Air conditioner': 'кондиционер, кондишн, aircon, ac',
      Iron: 'утюг, utyug',
      Bed: 'кровать',
      Carpet: 'ковёр, ковер, rug',
      Monitor: 'монитор',
      Keyboard: 'клавиатур',
      Tablet: 'планшет',
      Heater: 'тень, обогреватель',
      Bookshelf: 'bookcase, книжная полка, номын шкаф',
      'Office chair': 'кресло, эргэдэг сандал',
    }),
  ).toEqual([]);
});

test('a typo in a longer name is corrected, although it spells another word or a model code', async () => {
  expect(
    await findFailures({
      'Ironing board': 'ironing bord',
      'Hair dryer': 'hari dryer',
      'Laptop bag': 'laptop bg',
      'Printer ink': 'хэвлэгчийн хр, hevlegchiin hr',
      Keyboard: 'компьютерын ггр',
    }),
  ).toEqual([]);
});

test('a typo in a Latin spelling is corrected', async () => {
  expect(
    await findFailures({
      Headphones: 'chievch, chihvch',
      Iron: 'inuu',
      'Ironing board': 'induunii tvtsan',
      'Table lamp': 'shireenii grel',
    }),
  ).toEqual([]);
});

test('a word that matches no product is replaced with its related type', async () => {
  expect(
    await findFailures({
      Tablet: 'ipad, айпад',
      Laptop: 'macbook, макбүүк, macbook air',
      Charger: 'macbook charger',
      Headphones: 'airpods',
      Heater: 'паар, radiators',
      'Electric stove': 'cooker',
    }),
  ).toEqual([]);
  expect((await searchProducts('apple айпад')).correctedQuery).toBe(
    'apple таблет',
  );
});

test.each([
  'delgets baina uu',
  'delgets bga uu',
  'delgets bgaa yu',
  'delgets hed ve',
  'дэлгэц байгаа юу',
  'дэлгэц хэд вэ',
])('the question words in "%s" are ignored', async query => {
  expect(await searchProducts(query)).toEqual(
    await searchProducts(query.split(' ')[0]),
  );
});

test('a habitual participle finds the agent noun of its verb', async () => {
  expect(
    await findFailures({
      'Electric kettle': 'ус буцалгадаг, us butsalgadag',
      'Vacuum cleaner': 'тоос сордог машин',
      'Washing machine': 'хувцас угаадаг',
      'Hair dryer': 'үс хатаадаг',
    }),
  ).toEqual([]);
});

test('English typed in a Cyrillic layout is converted', async () => {
  expect(
    await findFailures({ Laptop: 'дфзещз, лйзэүз', Sofa: 'ыщаф, ыүөй' }),
  ).toEqual([]);
});

test.each([
  ['Electrolux', 'электролюкс индүү'],
  ['Haier', 'хайер хөлдөөгч'],
  ['Midea', 'мидеа сэнс'],
  ['Panasonic', 'панасоник холигч'],
  ['Philips', 'филипсийн индүү'],
  ['Tefal', 'тефаль индүү'],
  ['Toshiba', 'тошиба сэнс'],
  ['LG', 'эл жи дэлгэц'],
  ['LG', 'LG-ийн дэлгэц'],
  ['Xiaomi', 'шаоми чихэвч'],
  ['Lenovo', 'леново нөүтбүүк'],
  ['Samsung', 'samsungiin tablet'],
  ['Altai', 'алтай буйдан'],
  ['Orkhon', 'орхон ор'],
  ['Selenge', 'сэлэнгэ сандал'],
  ['Khangai', 'hangai buidan'],
  ['Sony', 'vkyn xnht.x'],
  ['Bosch', 'dki ny;oo'],
  ['Orkhon', 'kjhky dea;gy'],
])('the brand %s is found by "%s"', async (brandId, query) => {
  const { items } = await searchProducts(query, 3);
  expect(items.map(item => item.brandId)).toEqual([brandId, brandId, brandId]);
});

test.each([
  ['8кг угаалгын машин', /washing machine, 8 kg/],
  ['ugaalgiin mashin 7 kg', /washing machine, 7 kg/],
  ['laptop 15.6"', /laptop, 15.6 inch/],
  ['15,6 инчийн нөүтбүүк', /laptop, 15.6 inch/],
  ['27-inch monitor', /monitor, 27 inch/],
  ['250 литрийн хөлдөөгч', /freezer, 250 L/],
  ['1.6м ор', /bed, 160 cm/],
  ['tablet 1tb', /tablet, 1024 GB/],
  ['индүү 1,200 ватт', /iron, 1200 W/],
  ['heater 2.2kw', /heater, 2200 W/],
  ['120vb dea;gy', /sofa, 120 cm/],
  ['самсунг 27 monitr', /^Samsung .* monitor, 27 inch/],
  ['bosh pilesos 1200vt', /^Bosch .* vacuum cleaner, 1200 W/],
])('"%s" finds that size first', async (query, expectedName) => {
  expect((await searchProducts(query)).items[0].name.en).toMatch(expectedName);
});

test('a model code finds its product with any punctuation', async () => {
  const rows = await server.query(
    'SELECT id FROM products ORDER BY md5(id) LIMIT 60',
  );
  for (const { id } of rows) {
    const [, prefix, digits, suffix] = /\/(..)-(\d+)(..)$/.exec(
      id.toLowerCase(),
    );
    for (const query of [
      `${prefix}${digits}${suffix}`,
      `${prefix} ${digits}${suffix}`,
      `${prefix} ${digits} ${suffix}`,
    ]) {
      expect((await searchProducts(query)).items[0]?.id, query).toBe(id);
    }
  }
});

test.each([
  'asdfgh',
  'qwerty',
  'zzzz',
  'xyzzy plugh',
  'ъъъъ',
  'фывапр',
  'zz1234qq',
  '987654321',
  '!!!',
  '🙂',
  'kjhgfd mnbvc',
  'banana',
  'butter',
  'elephant',
  'тэмээ',
  'муур',
  'цэцэг',
  'surguuli',
])('the nonsense "%s" finds nothing', async query => {
  expect(await searchProducts(query)).toMatchObject({
    items: [],
    totalCount: 0,
  });
});

test('no suggestion leads to an empty result', async () => {
  const prefixes = PRODUCT_TYPES.flatMap(({ mn, en, brands }) => [
    mn.slice(0, 3),
    en.slice(0, 2),
    `${brands[0]} ${en.slice(0, 3)}`,
  ]);
  const texts = new Set();
  for (const prefix of new Set(prefixes)) {
    const { body } = await server.api.get(
      `/suggestions?q=${encodeURIComponent(prefix)}`,
    );
    expect(body.items, prefix).not.toEqual([]);
    for (const { type, text } of body.items)
      if (type !== 'product') texts.add(text);
    texts.add(body.items.at(-1).text);
  }
  for (const text of texts) {
    const { fullMatchCount, droppedWords } = await searchProducts(text, 1);
    expect([fullMatchCount > 0, droppedWords], text).toEqual([true, []]);
  }
});
