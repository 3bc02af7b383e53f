import { countDaysLeft } from './countDaysLeft';

it.each([
  ['2028-02-28T15:59:59Z', 1],
  ['2028-02-28T16:00:00Z', 0],
  ['2028-02-29T15:59:59Z', 0],
  ['2028-02-29T16:00:00Z', -1],
  ['2027-02-28T04:00:00Z', 366],
])(
  'at %s, a warranty ending on 2028-02-29 has %i days left',
  (now, expected) => {
    jest.useFakeTimers({ now: Date.parse(now) });
    expect(countDaysLeft('2028-02-29')).toBe(expected);
  },
);
