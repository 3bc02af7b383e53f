import { type SelectQueryBuilder, sql } from 'kysely';

import { type StoreCart, StoreClient } from '@avdar/backoffice';
import type { Database, DB } from '@avdar/database';
import { formatInteger, type LocalizedText } from '@avdar/domain';

import { describeRefusal } from './actions';
import type { FormLine, PosForm } from './form';

const SEARCH_RESULT_COUNT = 6;
const RECENT_SALE_COUNT = 5;

export interface PosProduct {
  productId: string;
  name: LocalizedText;
  price: number;
  imageUrl: string | null;
  availableQty: number;
}

export interface TerminalState {
  form: PosForm;
  errorMessage?: string;
  stores: { id: string; nameMn: string; nameEn: string }[];
  cart?: StoreCart;
  lines: (PosProduct & FormLine)[];
  searchResults: PosProduct[];
  recentSales: { number: string; total: number; isVoided: boolean }[];
}

function selectProducts(
  database: Database,
  storeId: string,
): SelectQueryBuilder<DB, 'storeProducts', PosProduct> {
  return database
    .selectFrom('storeProducts')
    .select([
      'productId',
      'price',
      'imageUrl',
      'availableQty',
      sql`json_build_object('mn', name_mn, 'en', name_en)`.as('name'),
    ])
    .where('storeId', '=', storeId)
    .$castTo<PosProduct>();
}

async function searchProducts(
  database: Database,
  { storeId, query }: PosForm,
): Promise<PosProduct[]> {
  if (!query) return [];
  const patterns = query
    .split(/\s+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return selectProducts(database, storeId)
    .where(
      sql<boolean>`concat_ws(' ', product_id, name_mn, name_en) COLLATE "default" ILIKE ALL (${patterns})`,
    )
    .orderBy(sql`product_id = ${query}`, 'desc')
    .orderBy(sql`available_qty > 0`, 'desc')
    .orderBy('productId')
    .limit(SEARCH_RESULT_COUNT)
    .execute();
}

/** Returns the lines of `cart`, or else those of a walk-in sale, with what the cashier has typed. */
async function loadLines(
  database: Database,
  form: PosForm,
  cart?: StoreCart,
): Promise<TerminalState['lines']> {
  const productIds = form.lines.map(line => line.productId);
  const products: (PosProduct & { qty?: number })[] =
    cart?.lines ??
    (await selectProducts(database, form.storeId)
      .where(sql<boolean>`product_id = ANY (${productIds}::text[])`)
      .orderBy(sql`array_position(${productIds}::text[], product_id::text)`)
      .execute());
  return products.map(product => {
    const input = form.lines.find(line => line.productId === product.productId);
    return {
      qty: 1,
      isSelected: true,
      serials: '',
      ...input,
      ...product,
      unitPrice: input?.unitPrice || formatInteger(product.price),
    };
  });
}

export async function loadTerminalState(
  database: Database,
  submittedForm: PosForm,
  errorMessage?: string,
): Promise<TerminalState> {
  const stores = await database
    .selectFrom('stores')
    .select(['id', 'nameMn', 'nameEn'])
    .where('active', '=', true)
    // The capital's code, MN-1, sorts after every other.
    .orderBy('province', 'desc')
    .orderBy('id')
    .execute();
  const form = {
    ...submittedForm,
    storeId: submittedForm.storeId || (stores[0]?.id ?? ''),
  };

  let cart: StoreCart | undefined;
  try {
    if (form.code)
      cart = await new StoreClient(database, form.storeId).openCart(form.code);
  } catch (error) {
    errorMessage ??= describeRefusal(error);
  }

  return {
    form,
    errorMessage,
    stores,
    cart,
    lines: await loadLines(database, form, cart),
    searchResults: await searchProducts(database, form),
    recentSales: await database
      .selectFrom('storeSales')
      .select(['number', 'total', 'isVoided'])
      .where('storeId', '=', form.storeId)
      .orderBy('createdAt', 'desc')
      .limit(RECENT_SALE_COUNT)
      .$castTo<TerminalState['recentSales'][number]>()
      .execute(),
  };
}
