import dayjs from 'dayjs';

// Mongolia has no daylight saving time.
const ULAANBAATAR_OFFSET_HOURS = 8;

/** Counts calendar days in Ulaanbaatar, whatever the device's time zone: 0 on `endDate`, negative after it. */
export function countDaysLeft(endDate: string): number {
  const today = dayjs()
    .add(ULAANBAATAR_OFFSET_HOURS, 'hour')
    .toISOString()
    .slice(0, 10);
  return dayjs(endDate).diff(today, 'day');
}
