import dayjs from 'dayjs';

import type { Language } from '@avdar/domain';

const LONG_DATE_FORMATS: Record<Language, string> = {
  mn: 'YYYY [оны] M[-р сарын] D',
  en: 'D MMMM YYYY',
};

export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('YYYY.MM.DD');
}

export function formatDateTime(isoTimestamp: string): string {
  return dayjs(isoTimestamp).format('YYYY.MM.DD HH:mm');
}

export function formatLongDate(isoDate: string, language: Language): string {
  return dayjs(isoDate).format(LONG_DATE_FORMATS[language]);
}

/** Formats a countdown or a video's length as `14:05`. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.round(totalSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
