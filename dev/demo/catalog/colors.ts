/** `hex` avoids pure black and white, so that a drawing is visible on both themes. */
export const COLORS = {
  black: { name: 'Хар|Black', hex: '#383c44' },
  white: { name: 'Цагаан|White', hex: '#eceef1' },
  silver: { name: 'Мөнгөлөг|Silver', hex: '#b9c0c9' },
  grey: { name: 'Саарал|Grey', hex: '#7f8690' },
  beige: { name: 'Шаргал|Beige', hex: '#dcc9aa' },
  blue: { name: 'Цэнхэр|Blue', hex: '#6f9fcf' },
  navy: { name: 'Хөх|Navy', hex: '#3b5585' },
  green: { name: 'Ногоон|Green', hex: '#5c8c74' },
  red: { name: 'Улаан|Red', hex: '#c63a32' },
  orange: { name: 'Улбар шар|Orange', hex: '#e3732b' },
  yellow: { name: 'Шар|Yellow', hex: '#e0ac3e' },
  pink: { name: 'Ягаан|Pink', hex: '#e8b0b6' },
  purple: { name: 'Нил ягаан|Purple', hex: '#a08fcf' },
  brown: { name: 'Бор|Brown', hex: '#96603e' },
  oak: { name: 'Царс|Oak', hex: '#d2a872' },
  walnut: { name: 'Хүрэн|Walnut', hex: '#7d5238' },
} as const;

export type ColorId = keyof typeof COLORS;
