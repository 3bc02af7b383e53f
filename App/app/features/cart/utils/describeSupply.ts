import type { TFunction } from 'i18next';

/** Says how many of the cart's lines one location can supply. */
export function describeSupply(
  t: TFunction<'cart'>,
  suppliedCount: number,
  lineCount: number,
): string {
  if (suppliedCount === 0) return t('supply.none');
  return suppliedCount === lineCount
    ? t('supply.all')
    : t('supply.some', { suppliedCount, lineCount });
}
