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

/** Reads the rows as one JSON value, which parses faster than columns do and into more compact objects. */
export async function selectProducts(
  database: Database,
  selection: ProductSelection,
): Promise<ProductRecord[]> {
  const condition =
    'ids' in selection
      ? sql`id = ANY(${selection.ids}::text[])`
      : sql`id > ${selection.afterId} ORDER BY id LIMIT ${selection.limit}`;
  const { rows } = await sql<{ products: ProductRecord[] | null }>`
    SELECT json_agg(product ORDER BY id) AS products
    FROM (
      SELECT id, name_mn AS "nameMn", name_en AS "nameEn", brand_id AS "brandId", category_id AS "categoryId",
        price, images, specs, similar_ids AS "similarIds", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
        warranty_months AS "warrantyMonths", promoted, active,
        ARRAY(SELECT location_id FROM available_stock WHERE product_id = products.id AND qty > 0) AS "stockedLocationIds"
      FROM products
      WHERE ${condition}
    ) AS product
  `.execute(database.withoutPlugins());
  return rows[0]!.products ?? [];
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
