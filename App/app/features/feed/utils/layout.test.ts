import { getMediaFit, getPostViewport } from './layout';
import { fitText, getTextColor } from './textPost';

const PHONE = { width: 390, height: 790 };

test('only portrait media fills a portrait screen', () => {
  expect(getMediaFit({ width: 720, height: 1280 }, PHONE)).toBe('cover');
  expect(getMediaFit({ width: 1080, height: 1080 }, PHONE)).toBe('contain');
  expect(getMediaFit({ width: 1280, height: 720 }, PHONE)).toBe('contain');
  expect(getMediaFit(PHONE, getPostViewport({ width: 844, height: 340 }))).toBe(
    'contain',
  );
});

test('a phone uses its whole screen, and a desktop a 9:16 column', () => {
  expect(getPostViewport(PHONE)).toEqual({ ...PHONE, isColumn: false });
  expect(getPostViewport({ width: 1280, height: 832 })).toEqual({
    width: 450,
    height: 800,
    isColumn: true,
  });
});

test('a text post shrinks to fit, and is truncated only at the smallest size', () => {
  const area = { width: 270, height: 670 };
  expect(fitText('Сайн\nуу', area).fontSize).toBe(32);
  expect(fitText('үг '.repeat(166), area).fontSize).toBe(18);
  expect(fitText('a\n'.repeat(25), { width: 270, height: 480 })).toEqual({
    fontSize: 14,
    lineHeight: 18,
  });
  expect(
    fitText('a\n'.repeat(200), { width: 270, height: 480 }).maxLineCount,
  ).toBe(21);
  expect(['#FACC15', '#1d4ed8'].map(getTextColor)).toEqual([
    '#000000',
    '#FFFFFF',
  ]);
});
