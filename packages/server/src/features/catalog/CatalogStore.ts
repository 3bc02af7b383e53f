import { isDeepStrictEqual } from 'node:util';

import type { Database } from '@avdar/database';

import { SearchIndex } from '../search/indexing/SearchIndex';
import { Definitions } from './Definitions';
import {
  type DefinitionRows,
  type ProductRecord,
  selectDefinitions,
  selectFingerprints,
  selectProductIds,
  selectProducts,
} from './queries';
import { visitInSlices } from './timeSlices';

/** The products that one query reads. Parsing them blocks requests. */
const BATCH_SIZE = 500;
/** The products that one step of background work handles. Other changes wait for a step. */
export const STEP_SIZE = 2000;
const SHAREABLE_FIELDS = [
  'nameMn',
  'nameEn',
  'images',
  'specs',
  'similarIds',
  'stockedLocationIds',
] as const;

/** An index under construction, which replaces the current one once it has every product. */
interface Compaction {
  index: SearchIndex;
  pendingIds: Set<string>;
}

function listStepIds(queue: Set<string>): string[] {
  const ids: string[] = [];
  for (const id of queue) if (ids.push(id) === STEP_SIZE) break;
  return ids;
}

/** Lets the young-generation collector free the new copies, so that a bulk change does not double the heap. */
function shareUnchangedFields(
  product: ProductRecord,
  previous: ProductRecord,
): void {
  for (const field of SHAREABLE_FIELDS) {
    if (isDeepStrictEqual(product[field], previous[field]))
      Reflect.set(product, field, previous[field]);
  }
}

/** This replica's copy of the catalog. Its methods must not run concurrently. */
export class CatalogStore {
  /** Includes inactive products, which the index omits. */
  readonly products = new Map<string, ProductRecord>();
  index: SearchIndex;
  /** Increases with every change to the products or their definitions. */
  revision = 0;
  /** Products known to differ from the database, in the order in which to reload them. */
  private readonly staleIds = new Set<string>();
  private compaction: Compaction | undefined;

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
    const store = new CatalogStore(
      database,
      signal,
      await selectDefinitions(database),
    );
    await store.reloadProducts([...(await selectProductIds(database))]);
    return store;
  }

  /** Reindexes only the products whose brand, category or specification texts changed. */
  async reloadDefinitions(): Promise<void> {
    const rows = await selectDefinitions(this.database);
    const changedTables = (
      Object.keys(rows) as (keyof DefinitionRows)[]
    ).filter(
      table => !isDeepStrictEqual(rows[table], this.definitionRows[table]),
    );
    if (changedTables.length === 0) return;
    this.index.setDefinitions(new Definitions(rows));
    this.compaction = undefined;
    if (changedTables.some(table => table !== 'synonyms')) {
      await visitInSlices(this.products.values(), this.signal, product =>
        this.index.setProduct(product),
      );
    }
    // Closing or reopening a store changes availability without a write to `stock`.
    if (changedTables.includes('inactiveStores'))
      await this.markStaleProducts();
    this.definitionRows = rows;
    this.revision++;
  }

  async reloadProducts(ids: string[]): Promise<void> {
    const deletedIds = new Set(ids);
    const selectBatch = (offset: number): Promise<ProductRecord[]> =>
      selectProducts(this.database, ids.slice(offset, offset + BATCH_SIZE));
    let products = await selectBatch(0);
    for (let offset = 0; offset < ids.length; offset += BATCH_SIZE) {
      // PostgreSQL prepares the next batch while this one is applied.
      [products] = await Promise.all([
        selectBatch(offset + BATCH_SIZE),
        visitInSlices(products, this.signal, product => {
          deletedIds.delete(product.id);
          this.setProduct(product);
        }),
      ]);
    }
    await visitInSlices(deletedIds, this.signal, id => this.deleteProduct(id));
  }

  /** Queues every product that was added, changed or deleted, for `reloadStaleProducts`. */
  async markStaleProducts(): Promise<void> {
    const storedIds = new Set<string>();
    const fingerprints = await selectFingerprints(this.database);
    await visitInSlices(fingerprints, this.signal, ([id, fingerprint]) => {
      storedIds.add(id);
      if (this.products.get(id)?.fingerprint !== fingerprint)
        this.staleIds.add(id);
    });
    await visitInSlices(this.products.keys(), this.signal, id => {
      if (!storedIds.has(id)) this.staleIds.add(id);
    });
  }

  hasStaleProducts(): boolean {
    return this.staleIds.size > 0;
  }

  /** Runs one step; repeat while `hasStaleProducts()`. */
  reloadStaleProducts(): Promise<void> {
    return this.reloadProducts(listStepIds(this.staleIds));
  }

  needsCompaction(): boolean {
    return this.compaction !== undefined || this.index.isFragmented();
  }

  /** Runs one step; repeat while `needsCompaction()`. The current index serves until the last step. */
  async compactIndex(): Promise<void> {
    const { index, pendingIds } = (this.compaction ??=
      await this.createCompaction());
    await visitInSlices(listStepIds(pendingIds), this.signal, id => {
      const product = this.products.get(id);
      if (product) index.setProduct(product);
      else index.removeProduct(id);
      pendingIds.delete(id);
    });
    if (pendingIds.size > 0) return;
    this.index = index;
    this.compaction = undefined;
  }

  private async createCompaction(): Promise<Compaction> {
    const pendingIds = new Set<string>();
    await visitInSlices(
      await selectProductIds(this.database),
      this.signal,
      id => pendingIds.add(id),
    );
    return { index: new SearchIndex(this.index.definitions), pendingIds };
  }

  private setProduct(product: ProductRecord): void {
    const previous = this.products.get(product.id);
    // Most stock changes leave the product in stock at the same locations.
    if (previous?.fingerprint === product.fingerprint) {
      this.staleIds.delete(product.id);
      return;
    }
    if (previous) shareUnchangedFields(product, previous);
    this.products.set(product.id, product);
    this.index.setProduct(product);
    this.recordChange(product.id);
  }

  private deleteProduct(id: string): void {
    this.products.delete(id);
    this.index.removeProduct(id);
    this.recordChange(id);
  }

  private recordChange(id: string): void {
    this.revision++;
    this.staleIds.delete(id);
    this.compaction?.pendingIds.add(id);
  }
}
