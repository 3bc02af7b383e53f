import { expect, test } from 'vitest';

import { PROVINCES } from '@avdar/domain';

import { parseBoolean, parseProvince } from './choices';
import {
  createCoordinateParser,
  createIntegerParser,
  MAX_AMOUNT,
} from './numbers';
import { cleanText, createListParser, parseId, parseSpecKey } from './text';

const parsePrice = createIntegerParser(1, MAX_AMOUNT);

test.each([
  '1299900',
  '1,299,900₮',
  '₮ 1,299,900.00',
  '1 299 900 төг',
  '1.299.900,00',
  '1299900.0',
  '1.2999E+06',
])('reads the price %s', text => {
  expect(parsePrice(text)).toBe(1_299_900);
});

test.each([
  ['1.30E+06', 'rounded by the spreadsheet'],
  ['899.900', 'ambiguous'],
  ['1299.5', 'not a whole number'],
  ['$1299', 'not a whole number'],
  ['-5', 'negative'],
  ['0', 'outside the range 1 to 10,000,000,000'],
])('refuses the price %s', (text, expectedCause) => {
  expect(() => parsePrice(text)).toThrow(expectedCause);
});

test.each(['47.9168', '47,9168', '47.9168°', '4.79168E+01'])(
  'reads the latitude %s',
  text => {
    expect(createCoordinateParser(90)(text)).toBe(47.9168);
  },
);

test('keeps leading zeros, and refuses a rounded barcode', () => {
  expect(['007', '="007"', "'007", '1E5'].map(parseId)).toEqual([
    '007',
    '007',
    '007',
    '1E5',
  ]);
  expect(() => parseId('8.80609E+12')).toThrow('format the column as Text');
});

test('reads booleans in Mongolian, English and Russian', () => {
  expect(['Тийм', 'YES', 'True', '1', 'ИСТИНА'].every(parseBoolean)).toBe(true);
  expect(['Үгүй', 'угуй', 'no', 'FALSE', '0', 'ЛОЖЬ'].some(parseBoolean)).toBe(
    false,
  );
  expect(() => parseBoolean('maybe')).toThrow('is not one of');
});

test('finds every province by code and by both names', () => {
  for (const { code, name } of PROVINCES) {
    expect([code, name.mn.toUpperCase(), name.en].map(parseProvince)).toEqual([
      code,
      code,
      code,
    ]);
  }
  expect(
    ['Khövsgöl', 'Huvsgul aimag', 'Баян Өлгий аймаг', 'УБ'].map(parseProvince),
  ).toEqual(['MN-041', 'MN-041', 'MN-071', 'MN-1']);
});

test('cleans text that was pasted from elsewhere', () => {
  expect(
    cleanText(' \u001b[31mБуи\u0306дан\u001b[0m\u00a0\u00a0220\u200b см\0 '),
  ).toBe('Буйдан 220 см');
});

test('gives one key for the spellings of a specification column', () => {
  expect(
    ['Screen Size', 'SCREEN_SIZE', 'screen_size.', 'screenSize'].map(
      parseSpecKey,
    ),
  ).toEqual(['screen_size', 'screen_size', 'screen_size', 'screenSize']);
});

test('splits a list on any separator, within its limit', () => {
  const parseIds = createListParser(parseId, 5);
  expect(parseIds('a| b;c,\nd|a')).toEqual(['a', 'b', 'c', 'd']);
  expect(() => parseIds('1|2|3|4|5|6')).toThrow('the limit is 5');
});
