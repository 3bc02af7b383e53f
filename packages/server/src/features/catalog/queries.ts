import { type RawBuilder, type Selectable, sql } from 'kysely';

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
  /** Changes with the product's row and with `stockedLocationIds`. */
  fingerprint: number;
}

export interface DefinitionRows {
  brands: Selectable<Brands>[];
  categories: Selectable<Categories>[];
  specDefinitions: Selectable<SpecDefinitions>[];
  specValues: Selectable<SpecValues>[];
  synonyms: Selectable<SearchSynonyms>[];
  inactiveStores: { id: string }[];
}

const STOCK_AGGREGATES = sql`array_agg(location_id) AS location_ids, sum(hashtext(location_id)) AS location_hash`;
/** `xmin` is the id of the transaction that last wrote the row. */
const FINGERPRINT = sql`products.xmin::text::bigint + coalesce(location_hash, 0)`;
/** A query's matches mostly share a category or a brand, so this order keeps them close in memory. */
const INDEX_ORDER = sql`category_id, brand_id`;
const CHUNK_SIZE = 1000;

/**
 * Returns `item` of each product of `source`, in the order in which to index them.
 * Iteration parses one chunk at a time, since parsing a large catalog at once would block requests.
 */
async function selectInIndexOrder<Item>(
  database: Database,
  item: RawBuilder<Item>,
  source: RawBuilder<unknown>,
): Promise<Iterable<Item>> {
  const { rows } = await sql<{ json: string }>`
    SELECT json_agg(item ORDER BY row_number)::text AS json
    FROM (SELECT ${item} AS item, row_number() OVER (ORDER BY ${INDEX_ORDER}) FROM ${source}) AS product,
      LATERAL (SELECT row_number / ${CHUNK_SIZE} AS chunk_index) AS chunk
    GROUP BY chunk_index ORDER BY chunk_index
  `.execute(database.withoutPlugins());
  return {
    *[Symbol.iterator]() {
      for (const { json } of rows) yield* JSON.parse(json);
    },
  };
}

export function selectProductIds(
  database: Database,
): Promise<Iterable<string>> {
  return selectInIndexOrder(database, sql`id`, sql`products`);
}

export function selectFingerprints(
  database: Database,
): Promise<Iterable<[id: string, fingerprint: number]>> {
  return selectInIndexOrder(
    database,
    sql`json_build_array(id, ${FINGERPRINT})`,
    sql`products LEFT JOIN (
      SELECT product_id, ${STOCK_AGGREGATES} FROM available_stock WHERE qty > 0 GROUP BY product_id
    ) AS product_stock ON product_id = id`,
  );
}

/** Reads the rows as one JSON value, which parses faster than columns do and into more compact objects. */
export async function selectProducts(
  database: Database,
  ids: string[],
): Promise<ProductRecord[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ products: ProductRecord[] | null }>`
    SELECT json_agg(product ORDER BY "categoryId", "brandId") AS products
    FROM (
      SELECT id, name_mn AS "nameMn", name_en AS "nameEn", brand_id AS "brandId", category_id AS "categoryId",
        price, images, specs, similar_ids AS "similarIds", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
        warranty_months AS "warrantyMonths", promoted, active, coalesce(location_ids, '{}') AS "stockedLocationIds",
        ${FINGERPRINT} AS fingerprint
      FROM products, LATERAL (
        SELECT ${STOCK_AGGREGATES} FROM available_stock WHERE qty > 0 AND product_id = products.id
      ) AS product_stock
      WHERE id = ANY(${ids}::text[])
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
