import { isDeepStrictEqual } from 'node:util';

import type { Database } from '@avdar/database';

import { appendToGroup } from '../search/indexing/groups';
import { SearchIndex } from '../search/indexing/SearchIndex';
import { Definitions } from './Definitions';
import {
  type DefinitionRows,
  type ProductRecord,
  selectDefinitions,
  selectProducts,
} from './queries';
import { visitInSlices } from './timeSlices';

const BATCH_SIZE = 1000;

/** This replica's copy of the catalog. Its methods must not run concurrently. */
export class CatalogStore {
  /** Includes inactive products, which the index omits. */
  readonly products = new Map<string, ProductRecord>();
  index: SearchIndex;

  private constructor(
    private readonly database: Database,
    private readonly signal: AbortSignal,
    private definitionRows: DefinitionRows,
  ) {
    this.index = new SearchIndex(new Definitions(definitionRows));
  }

  static async load(
    database: Database,
    signal: AbortSignal,
  ): Promise<CatalogStore> {
    const definitionRows = await selectDefinitions(database);
    const store = new CatalogStore(database, signal, definitionRows);
    await store.visitStoredProducts(product =>
      store.products.set(product.id, product),
    );
    if (store.products.size > 0) await store.rebuildIndex();
    return store;
  }

  /** Reindexes only the products whose brand, category or specification texts changed. */
  async reloadDefinitions(): Promise<void> {
    const rows = await selectDefinitions(this.database);
    if (isDeepStrictEqual(rows, this.definitionRows)) return;
    this.index.setDefinitions(new Definitions(rows));
    // Closing or reopening a store changes availability without a write to `stock`.
    if (
      isDeepStrictEqual(rows.inactiveStores, this.definitionRows.inactiveStores)
    ) {
      await visitInSlices(this.products.values(), this.signal, product =>
        this.index.setProduct(product),
      );
    } else {
      await this.reloadProducts(null);
    }
    this.definitionRows = rows;
  }

  /** A null `ids` reloads every product. */
  async reloadProducts(ids: string[] | null): Promise<void> {
    const deletedIds = new Set(ids ?? this.products.keys());
    const applyProduct = (product: ProductRecord): void => {
      deletedIds.delete(product.id);
      this.products.set(product.id, product);
      this.index.setProduct(product);
    };
    if (ids) {
      const products = await selectProducts(this.database, { ids });
      await visitInSlices(products, this.signal, applyProduct);
    } else {
      await this.visitStoredProducts(applyProduct);
    }
    await visitInSlices(deletedIds, this.signal, id => {
      this.products.delete(id);
      this.index.removeProduct(id);
    });
  }

  /** Builds a new index while the current one serves, then swaps them. */
  async rebuildIndex(): Promise<void> {
    // A query's matches mostly share a category or a brand, so this order keeps them close in memory.
    const groups = new Map<string, ProductRecord[]>();
    await visitInSlices(this.products.values(), this.signal, product =>
      appendToGroup(
        groups,
        `${product.categoryId}\0${product.brandId}`,
        product,
      ),
    );
    const products = [...groups.keys()].sort().flatMap(key => groups.get(key)!);
    const index = new SearchIndex(this.index.definitions, products.length);
    await visitInSlices(products, this.signal, product =>
      index.setProduct(product),
    );
    this.index = index;
  }

  private async visitStoredProducts(
    visitProduct: (product: ProductRecord) => void,
  ): Promise<void> {
    const selectBatch = async (
      afterId: string | undefined,
    ): Promise<ProductRecord[]> =>
      afterId === undefined
        ? []
        : selectProducts(this.database, { afterId, limit: BATCH_SIZE });
    let products = await selectBatch('');
    while (products.length > 0) {
      // PostgreSQL prepares the next batch while this one is applied.
      [products] = await Promise.all([
        selectBatch(products[BATCH_SIZE - 1]?.id),
        visitInSlices(products, this.signal, visitProduct),
      ]);
    }
  }
}
