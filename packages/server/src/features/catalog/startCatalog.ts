import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ProductSummary } from '@avdar/domain';

import type { ServerContext } from '../../context';
import type { SearchIndex } from '../search/indexing/SearchIndex';
import { CatalogStore, STEP_SIZE } from './CatalogStore';
import { createProductSummary } from './productViews';
import type { ProductRecord } from './queries';

const RETRY_DELAY_MS = 500;

export interface Catalog {
  /** Compaction replaces the index, so do not hold it across an `await`. */
  getIndex(): SearchIndex;
  /** Returns inactive products too. */
  getProduct(productId: string): ProductRecord | undefined;
  /** Returns inactive products too, as sold out. */
  getSummary(productId: string): ProductSummary | undefined;
  /** Returns a function that calls `computeValue` again only after the catalog has changed. */
  memoizeUntilChange<Value>(
    computeValue: (index: SearchIndex) => Value,
  ): () => Value;
  /** Calls `listener` once a change is searchable. Null means that any product may have changed. */
  onChange(listener: (productIds: string[] | null) => void): void;
  stop(): Promise<void>;
}

interface PendingChanges {
  hasDefinitions: boolean;
  /** Whether products other than `productIds` may have changed. */
  isBulk: boolean;
  productIds: Set<string>;
}

/** Loads the catalog into memory, and keeps it current with one serial loop. */
export async function startCatalog({
  database,
  changes,
  logger,
}: Pick<ServerContext, 'database' | 'changes' | 'logger'>): Promise<Catalog> {
  const emitter = new EventEmitter();
  const controller = new AbortController();
  const { signal } = controller;
  let pending: PendingChanges | undefined;
  let isReloading = false;

  function enqueueChanges(ids: string[] | null, hasDefinitions = false): void {
    pending ??= { hasDefinitions, isBulk: false, productIds: new Set() };
    pending.hasDefinitions ||= hasDefinitions;
    if (!ids || pending.productIds.size + ids.length > STEP_SIZE)
      pending.isBulk = true;
    else for (const id of ids) pending.productIds.add(id);
    emitter.emit('enqueue');
  }

  async function applyPendingChanges(): Promise<void> {
    if (!pending) return;
    const { hasDefinitions, isBulk } = pending;
    const ids = [...pending.productIds];
    pending = undefined;
    try {
      if (hasDefinitions) await store.reloadDefinitions();
      await store.reloadProducts(ids);
      emitter.emit('change', hasDefinitions ? null : ids);
      if (isBulk) await store.markStaleProducts();
      isReloading ||= isBulk || store.hasStaleProducts();
    } catch (error) {
      enqueueChanges(isBulk ? null : ids, hasDefinitions);
      throw error;
    }
  }

  /** Long jobs advance one step at a time, so that small changes are applied between the steps. */
  async function runBackgroundStep(): Promise<void> {
    if (isReloading) {
      await store.reloadStaleProducts();
      isReloading = store.hasStaleProducts();
      if (!isReloading) emitter.emit('change', null);
    } else if (store.needsCompaction()) {
      await store.compactIndex();
    } else if (!pending) {
      await once(emitter, 'enqueue', { signal });
    }
  }

  async function runUpdateLoop(): Promise<void> {
    while (!signal.aborted) {
      try {
        await applyPendingChanges();
        await runBackgroundStep();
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
    memoizeUntilChange(computeValue) {
      let cached:
        | { revision: number; value: ReturnType<typeof computeValue> }
        | undefined;
      return () => {
        if (cached?.revision !== store.revision)
          cached = {
            revision: store.revision,
            value: computeValue(store.index),
          };
        return cached.value;
      };
    },
    onChange: listener => emitter.on('change', listener),
    async stop() {
      controller.abort();
      await updateLoop;
    },
  };
}
