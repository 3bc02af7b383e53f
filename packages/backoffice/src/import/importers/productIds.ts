import { sql } from 'kysely';

import type { Database } from '@avdar/database';

/** Returns the stored products among `ids`, and those that `createLostZerosDetector` needs for the others. */
export async function findStoredProducts(
  database: Database,
  ids: string[],
): Promise<{ id: string; categoryId: string }[]> {
  const productQuery = database
    .selectFrom('products')
    .select(['id', 'categoryId']);
  const unknownIds = new Set(ids);
  const products = await productQuery
    .where(sql<boolean>`id = ANY (${[...unknownIds]})`)
    .execute();
  for (const { id } of products) unknownIds.delete(id);
  if (unknownIds.size === 0) return products;

  const paddedProducts = await productQuery
    .where('id', 'like', '0%')
    .where(
      sql<boolean>`coalesce(nullif(ltrim(id, '0'), ''), '0') = ANY (${[...unknownIds]})`,
    )
    .execute();
  return [...products, ...paddedProducts];
}

function removeLeadingZeros(id: string): string {
  return id.replace(/^0+(?=\d+$)/, '');
}

/** Returns a function that explains an unknown id, if a spreadsheet made it from one of `storedIds`. */
export function createLostZerosDetector(
  storedIds: Iterable<string>,
): (unknownId: string) => string | undefined {
  const paddedIds = new Map(
    [...storedIds]
      .filter(id => id.startsWith('0'))
      .map(id => [removeLeadingZeros(id), id]),
  );
  return unknownId => {
    const paddedId = paddedIds.get(unknownId);
    return (
      paddedId &&
      `"${unknownId}" looks like product "${paddedId}" without its leading zeros; format the column as Text`
    );
  };
}
