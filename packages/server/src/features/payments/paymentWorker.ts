import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import type { ServerContext } from '../../context';
import { reconcileInvoice } from './invoiceReconciliation';
import { claimDueInvoices } from './invoiceSchedule';
import {
  expireOverdueOrder,
  expireUnsuppliableOrders,
  listOverdueOrders,
} from './orderExpiry';

const POLL_INTERVAL_MS = 500;
const MAX_CONCURRENT_GATEWAY_CALLS = 32;
const STOP_TIMEOUT_MS = 1000;

/**
 * Expires orders and reconciles invoices. Its work is read from the tables, not from a job queue,
 * so it includes what plain SQL causes and survives any crash. Returns the function that stops it.
 */
export function startPaymentWorker(
  context: ServerContext,
): () => Promise<void> {
  const { changes, database, logger } = context;
  const runningTasks = new Map<string, Promise<unknown>>();
  const limitLastChecks = pLimit(MAX_CONCURRENT_GATEWAY_CALLS);
  const limitReconciliations = pLimit(MAX_CONCURRENT_GATEWAY_CALLS);
  // Null stands for every product.
  let changedProductIds: string[] | null = null;

  /** Does nothing while a task of the same name runs. */
  function startTask(name: string, runTask: () => Promise<void>): void {
    if (runningTasks.has(name)) return;
    const task = runTask()
      .catch((error: unknown) =>
        logger.warn({ err: error, task: name }, 'payment task failed'),
      )
      .finally(() => runningTasks.delete(name));
    runningTasks.set(name, task);
  }

  async function pollInvoices(): Promise<void> {
    const limit =
      MAX_CONCURRENT_GATEWAY_CALLS - limitReconciliations.activeCount;
    for (const invoice of await claimDueInvoices(database, { limit })) {
      startTask(`reconcile invoice ${invoice.id} until ${invoice.dueAt}`, () =>
        limitReconciliations(reconcileInvoice, context, invoice),
      );
    }
  }

  async function pollDeadlines(): Promise<void> {
    for (const order of await listOverdueOrders(database)) {
      startTask(`expire order ${order.id}`, () =>
        expireOverdueOrder(context, order, limitLastChecks),
      );
    }
  }

  async function pollShortages(): Promise<void> {
    const productIds = changedProductIds;
    if (productIds?.length === 0) return;
    changedProductIds = [];
    try {
      await expireUnsuppliableOrders(database, productIds);
    } catch (error) {
      changedProductIds = null;
      throw error;
    }
  }

  for (const topic of ['stock', 'products'] as const) {
    changes.subscribe(topic, productIds => {
      if (productIds) changedProductIds?.push(...productIds);
      else changedProductIds = null;
    });
  }
  // Closing a store takes its stock out of sale.
  changes.subscribe('catalog_definitions', () => (changedProductIds = null));

  const timer = setInterval(() => {
    startTask('poll invoices', pollInvoices);
    startTask('poll deadlines', pollDeadlines);
    startTask('poll shortages', pollShortages);
  }, POLL_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await pTimeout(Promise.all(runningTasks.values()), {
      milliseconds: STOP_TIMEOUT_MS,
      message: false,
    });
  };
}
