import { type Selectable, sql } from 'kysely';

import type {
  Brands,
  Categories,
  Database,
  Products,
  SearchSynonyms,
  SpecDefinitions,
  SpecValues,
} from '@avdar/database';

export interface ProductRecord extends Omit<Selectable<Products>, 'specs'> {
  specs: Record<string, string>;
  /** The locations that have an unreserved unit. */
  stockedLocationIds: string[];
}

export interface DefinitionRows {
  brands: Selectable<Brands>[];
  categories: Selectable<Categories>[];
  specDefinitions: Selectable<SpecDefinitions>[];
  specValues: Selectable<SpecValues>[];
  synonyms: Selectable<SearchSynonyms>[];
  inactiveStores: { id: string }[];
}

/** Either the products with `ids`, or one page of all products in id order. */
type ProductSelection = { ids: string[] } | { afterId: string; limit: number };

export function selectProducts(
  database: Database,
  selection: ProductSelection,
): Promise<ProductRecord[]> {
  const query = database
    .selectFrom('products')
    .selectAll()
    // JSON.parse interns short strings, so the products share one copy of each location id.
    .select(
      sql<string[]>`to_json(ARRAY(
        SELECT location_id FROM available_stock WHERE product_id = products.id AND qty > 0
      ))`.as('stockedLocationIds'),
    )
    .$castTo<ProductRecord>();
  return (
    'ids' in selection
      ? query.where('id', '=', sql<string>`ANY(${selection.ids}::text[])`)
      : query
          .where('id', '>', selection.afterId)
          .orderBy('id')
          .limit(selection.limit)
  ).execute();
}

export async function selectDefinitions(
  database: Database,
): Promise<DefinitionRows> {
  return {
    brands: await database
      .selectFrom('brands')
      .selectAll()
      .orderBy('id')
      .execute(),
    categories: await database
      .selectFrom('categories')
      .selectAll()
      .orderBy('id')
      .execute(),
    specDefinitions: await database
      .selectFrom('specDefinitions')
      .selectAll()
      .execute(),
    specValues: await database
      .selectFrom('specValues')
      .selectAll()
      .orderBy(sql`value_mn COLLATE "C"`)
      .execute(),
    synonyms: await database
      .selectFrom('searchSynonyms')
      .selectAll()
      .orderBy(sql`term COLLATE "C"`)
      .execute(),
    inactiveStores: await database
      .selectFrom('stores')
      .select('id')
      .where('active', '=', false)
      .orderBy('id')
      .execute(),
  };
}
