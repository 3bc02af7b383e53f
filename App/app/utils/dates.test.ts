import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatLongDate,
} from './dates';

test('dates are year first, with a 24-hour clock', () => {
  expect(formatDate('2026-03-05')).toBe('2026.03.05');
  expect(formatDateTime('2026-03-05T14:07:00')).toBe('2026.03.05 14:07');
  expect(formatLongDate('2026-03-05', 'mn')).toBe('2026 оны 3-р сарын 5');
  expect(formatLongDate('2026-03-05', 'en')).toBe('5 March 2026');
});

test('a duration that rounds up carries into the minutes', () => {
  expect([0, 59.6, 845].map(formatDuration)).toEqual(['0:00', '1:00', '14:05']);
});
