import type { Database } from '@avdar/database';
import { WAREHOUSE_ID } from '@avdar/domain';

import { createIntegerParser } from '../cells/numbers';
import { CellError, requireValue } from '../cells/parser';
import { foldName, parseId } from '../cells/text';
import type { ImportContext, Importer, ImportRow } from '../importer';
import { upsertRows } from '../writer/upsertRows';
import { createLostZerosDetector, findStoredProducts } from './productIds';

const MAX_STOCK_QTY = 10_000_000;
// Accounting programs write five units as 5,000, with a decimal comma.
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},000(?![\d,.])/;

type StockValues = { product_id: string; location_id: string; qty: number };

const parseUnitCount = createIntegerParser(
  0,
  MAX_STOCK_QTY,
  /(?:pcs?|units?|ширхэг|шт?)\.?$/i,
);

function parseQty(text: string): number {
  if (AMBIGUOUS_COMMA_PATTERN.test(text)) {
    throw new CellError(
      'is ambiguous, because the comma may mark decimals or thousands; write it without a comma',
    );
  }
  return parseUnitCount(text);
}

/** Returns a function that lists the locations with a given id or name. */
async function loadLocationLookup(
  database: Database,
): Promise<(idOrName: string) => string[]> {
  const stores = await database
    .selectFrom('stores')
    .select(['id', 'nameMn', 'nameEn'])
    .execute();
  const idsByName = new Map<string, string[]>();
  const locations = [
    { id: WAREHOUSE_ID, nameMn: 'Агуулах', nameEn: '' },
    ...stores,
  ];
  for (const { id, nameMn, nameEn } of locations) {
    for (const name of new Set([id, nameMn, nameEn].map(foldName)))
      idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  for (const { id } of locations) idsByName.set(id, [id]);
  return idOrName =>
    idsByName.get(idOrName) ?? idsByName.get(foldName(idOrName)) ?? [];
}

async function warnOfUncoveredReservations(
  rows: ImportRow<StockValues>[],
  { transaction, diagnostics }: ImportContext,
): Promise<void> {
  const reservations = await transaction
    .selectFrom('stock')
    .select(['productId', 'locationId', 'reservedQty'])
    .where('reservedQty', '>', 0)
    .execute();
  const reservedQtyByKey = new Map(
    reservations.map(({ productId, locationId, reservedQty }) => [
      `${productId}\n${locationId}`,
      reservedQty,
    ]),
  );
  for (const { rowNumber, values } of rows) {
    const reservedQty =
      reservedQtyByKey.get(`${values.product_id}\n${values.location_id}`) ?? 0;
    if (values.qty! < reservedQty) {
      diagnostics.warnings.add(
        `Row ${rowNumber} counts ${values.qty} of product "${values.product_id}", but paid orders have reserved ${reservedQty}.`,
      );
    }
  }
}

export const stockImporter: Importer<StockValues> = {
  keyColumns: ['product_id', 'location_id'],
  columns: {
    product_id: requireValue(parseId),
    location_id: requireValue(parseId),
    qty: requireValue(parseQty),
  },
  amountColumns: ['qty'],
  async applyTable({ rows }, context) {
    const { transaction, diagnostics } = context;
    const products = await findStoredProducts(
      transaction,
      rows.map(({ values }) => values.product_id!),
    );
    const productIds = new Set(products.map(product => product.id));
    const detectLostZeros = createLostZerosDetector(productIds);
    const findLocationIds = await loadLocationLookup(transaction);

    for (const { rowNumber, values } of rows) {
      const productId = values.product_id!;
      if (!productIds.has(productId)) {
        diagnostics.addIssue(
          rowNumber,
          'product_id',
          detectLostZeros(productId) ??
            `"${productId}" is not a product; import products first`,
        );
      }
      const locationIds = findLocationIds(values.location_id!);
      if (locationIds.length === 1) values.location_id = locationIds[0];
      else {
        const cause =
          locationIds.length === 0
            ? `is neither a store nor "${WAREHOUSE_ID}"; import stores first`
            : `is ambiguous; use one of the ids ${locationIds.join(', ')}`;
        diagnostics.addIssue(
          rowNumber,
          'location_id',
          `"${values.location_id}" ${cause}`,
        );
      }
    }
    await warnOfUncoveredReservations(rows, context);
    return upsertRows(
      { name: 'stock', keyColumns: this.keyColumns },
      rows,
      context,
    );
  },
};
