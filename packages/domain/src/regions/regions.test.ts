import { expect, test } from 'vitest';

import {
  calculateDeliveryFee,
  deliveryAddressSchema,
  findDistrict,
  PROVINCES,
} from '.';

const ADDRESS = {
  province: 'MN-1',
  district: 'Баянзүрх',
  khoroo: '15',
  detail: '12-р байр, 34 тоот',
  phone: '+97699112233',
};

test('lists 22 regions with 9 duuregs and 330 sums', () => {
  expect(PROVINCES).toHaveLength(22);
  expect(PROVINCES.flatMap(province => province.districts)).toHaveLength(339);
});

test('spelling variants never make two provinces or districts equal', () => {
  for (const { name, districts } of PROVINCES) {
    for (const language of ['mn', 'en']) {
      expect(
        districts.map(district =>
          findDistrict(name[language], district[language]),
        ),
      ).toEqual(districts);
    }
  }
});

test('normalizes an address given by names', () => {
  expect(
    deliveryAddressSchema.parse({
      ...ADDRESS,
      province: ' ulaanbaatar',
      district: 'Bayanzurkh',
      khoroo: '15-р хороо',
      phone: '9911 2233',
    }),
  ).toEqual(ADDRESS);
});

test.each([
  { district: 'бзд' },
  { district: 'Баянзvрх' },
  { district: 'Баянзїрх' },
  { khoroo: 'Khoroo 15' },
])('accepts the spelling %j', spelling => {
  expect(deliveryAddressSchema.parse({ ...ADDRESS, ...spelling })).toEqual(
    ADDRESS,
  );
});

test('needs no khoroo outside Ulaanbaatar', () => {
  const address = {
    ...ADDRESS,
    province: 'Архангай',
    district: 'Тариат',
    khoroo: undefined,
  };
  expect(deliveryAddressSchema.parse(address)).toMatchObject({
    province: 'MN-073',
    khoroo: '',
  });
});

test.each([
  ['province', 'Atlantis'],
  ['district', 'Тариат'],
  ['khoroo', '44'],
  ['khoroo', ''],
  ['khoroo', '1.5'],
  ['khoroo', '13-р хороолол'],
  ['detail', '\u200b'],
  ['detail', '  '],
  ['detail', 'a\0'],
  ['detail', '\ud83d'],
  ['phone', '123'],
])('rejects %s %j', (field, value) => {
  const { error } = deliveryAddressSchema.safeParse({
    ...ADDRESS,
    [field]: value,
  });
  expect(error?.issues.map(issue => issue.path[0])).toEqual([field]);
});

test.each([
  [500_000, 499_999, 10_000],
  [500_000, 500_000, 0],
  [null, 9_000_000, 10_000],
])(
  'with freeOver %s, subtotal %i has fee %i',
  (freeOver, subtotal, expected) => {
    expect(calculateDeliveryFee({ fee: 10_000, freeOver }, subtotal)).toBe(
      expected,
    );
  },
);

test('finds every district with its kind appended and a space for a hyphen', () => {
  for (const { name, districts } of PROVINCES) {
    for (const district of districts) {
      expect(findDistrict(`${name.mn} аймаг`, `${district.mn} дүүрэг`)).toBe(
        district,
      );
      expect(findDistrict(name.en, district.en.replace('-', ' '))).toBe(
        district,
      );
    }
  }
});
