import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ProductSummary } from '@avdar/domain';

import type { ServerContext } from '../../context';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { CatalogStore } from './CatalogStore';
import { createProductSummary } from './productViews';
import type { ProductRecord } from './queries';

const RETRY_DELAY_MS = 500;

export interface Catalog {
  /** A rebuild replaces the index, so do not hold it across an `await`. */
  getIndex(): SearchIndex;
  /** Returns inactive products too. */
  getProduct(productId: string): ProductRecord | undefined;
  /** Returns inactive products too, as sold out. */
  getSummary(productId: string): ProductSummary | undefined;
  /** Calls `listener` once a change is searchable. Null means that any product may have changed. */
  onChange(listener: (productIds: string[] | null) => void): void;
  stop(): Promise<void>;
}

interface PendingChanges {
  hasDefinitions: boolean;
  productIds: Set<string> | null;
}

/** Loads the catalog into memory, and keeps it current with one serial loop. */
export async function startCatalog({
  database,
  changes,
  logger,
}: Pick<
  ServerContext,
  'database' | 'pool' | 'changes' | 'logger'
>): Promise<Catalog> {
  const emitter = new EventEmitter();
  const controller = new AbortController();
  const { signal } = controller;
  let pending: PendingChanges | undefined;

  function enqueueChanges(ids: string[] | null, hasDefinitions = false): void {
    pending ??= { hasDefinitions, productIds: new Set() };
    pending.hasDefinitions ||= hasDefinitions;
    if (ids) for (const id of ids) pending.productIds?.add(id);
    else pending.productIds = null;
    emitter.emit('enqueue');
  }

  async function applyChanges(batch: PendingChanges): Promise<void> {
    const ids = batch.productIds && [...batch.productIds];
    try {
      if (batch.hasDefinitions) await store.reloadDefinitions();
      if (ids?.length !== 0) await store.reloadProducts(ids);
    } catch (error) {
      enqueueChanges(ids, batch.hasDefinitions);
      throw error;
    }
    emitter.emit('change', batch.hasDefinitions ? null : ids);
  }

  async function runUpdateLoop(): Promise<void> {
    while (!signal.aborted) {
      const batch = pending;
      pending = undefined;
      try {
        if (batch) await applyChanges(batch);
        else await once(emitter, 'enqueue', { signal });
        if (store.index.isFragmented()) await store.rebuildIndex();
      } catch (error) {
        if (signal.aborted) return;
        logger.warn({ err: error }, 'catalog update failed');
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  // Subscribing first means that no change can fall between the load and the subscription.
  changes.subscribe('products', enqueueChanges);
  changes.subscribe('stock', enqueueChanges);
  changes.subscribe('catalog_definitions', () => enqueueChanges([], true));
  const store = await CatalogStore.load(database, signal);
  const updateLoop = runUpdateLoop();

  return {
    getIndex: () => store.index,
    getProduct: productId => store.products.get(productId),
    getSummary(productId) {
      const product = store.products.get(productId);
      return product && createProductSummary(product, store.index.definitions);
    },
    onChange: listener => emitter.on('change', listener),
    async stop() {
      controller.abort();
      await updateLoop;
    },
  };
}
