import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { fetchOrder } from '@avdar/dev/testing/checkout';
import { listInvariantViolations } from '@avdar/dev/testing/invariants';
import { waitUntil } from '@avdar/dev/testing/waitUntil';

import { type Deployment, REPRICED_PRODUCT_ID } from './deployment';
import { orderAsGuest } from './journeys';
import type { RequestFailure } from './RetryingClient';
import { ShoppingLoad } from './ShoppingLoad';

export interface ScenarioContext extends Deployment {
  load: ShoppingLoad;
  /** Resolves once the fault has lasted `minFaultMs` and shoppers have received each of `expectedCodes`. */
  waitForFailures(...expectedCodes: RequestFailure['code'][]): Promise<void>;
}

export interface Scenario {
  name: string;
  needsFfmpeg?: boolean;
  /** Causes the fault, and resolves when it has ended. */
  injectFault(
    context: ScenarioContext,
  ): Promise<{ waitForTranscode(): Promise<void> } | void>;
}

export interface ScenarioOptions {
  warmUpMs: number;
  minFaultMs: number;
  thinkTimeMs: number;
  /** Shortens the leases and retry delays of payment work. It schedules no work. */
  shouldSkipPaymentDelays: boolean;
}

/** Recovery times count from the end of the fault. */
export interface ScenarioReport {
  journeyCount: number;
  failedRequestCount: number;
  /** Until every replica has completed every journey, and serves a changed price. */
  requestRecoveryMs: number;
  /** Until every order that a buyer paid is confirmed. */
  paymentRecoveryMs: number;
  transcodeRecoveryMs?: number;
  invariantViolations: string[];
}

/** Polls as the Payment screen does, because the fake QPay never repeats a lost callback. */
async function waitForPayments(
  { database }: Deployment,
  load: ShoppingLoad,
  shouldSkipDelays: boolean,
): Promise<void> {
  let purchases = load.results.flatMap(result => result.purchase ?? []);
  const pollOrders = async (): Promise<boolean> => {
    if (shouldSkipDelays) {
      await sql`
        UPDATE invoices SET
          created_at = created_at - interval '15 s',
          reconciled_at = reconciled_at - interval '15 s',
          due_at = due_at - interval '15 s'
        WHERE id IN (SELECT id FROM invoices WHERE status = 'open' FOR NO KEY UPDATE SKIP LOCKED)
      `.execute(database);
    }
    const orders = await Promise.all(
      purchases.map(({ buyer, orderId }) => fetchOrder(buyer, orderId)),
    );
    purchases = purchases.filter(
      (_, index) => orders[index]?.status !== 'paid',
    );
    return purchases.length === 0;
  };
  await waitUntil('every paid order is confirmed', pollOrders, {
    intervalMs: 500,
  });
}

/** Each replica holds the catalog in memory, and its listener may still be disconnected. */
async function publishPriceChange(
  { database }: Deployment,
  load: ShoppingLoad,
): Promise<void> {
  const { price } = await database
    .updateTable('products')
    .set({ price: sql`price + 1` })
    .where('id', '=', REPRICED_PRODUCT_ID)
    .returning('price')
    .executeTakeFirstOrThrow();
  for (const client of load.createClients({ canFailOver: false })) {
    await waitUntil(`${client.baseUrl} serves price ${price}`, async () => {
      const { body } = await client.get<{ price: number }>(
        `/products/${REPRICED_PRODUCT_ID}`,
      );
      return body.price === price;
    });
  }
}

/** Runs one fault under load. Throws if service does not resume, or an acknowledged write is lost. */
export async function runScenario(
  deployment: Deployment,
  scenario: Scenario,
  options: ScenarioOptions,
): Promise<ScenarioReport> {
  const load = new ShoppingLoad(deployment);
  const [client] = load.createClients({ canFailOver: true });
  const payOrder = await orderAsGuest(client!, deployment);
  const context: ScenarioContext = {
    ...deployment,
    load,
    async waitForFailures(...expectedCodes) {
      // This payment's callback arrives during the fault.
      const [result] = await Promise.all([
        payOrder(),
        sleep(options.minFaultMs),
      ]);
      load.results.push(result);
      for (const code of expectedCodes) {
        await waitUntil(`a request fails with ${code}`, () =>
          load.failures.some(failure => failure.code === code),
        );
      }
    },
  };

  load.start(options.thinkTimeMs);
  await sleep(options.warmUpMs);
  const interruptedWork = await scenario
    .injectFault(context)
    .catch(async (error: unknown) => {
      await Promise.allSettled([load.stop()]);
      throw error;
    });

  const faultEndTime = performance.now();
  const getElapsedMs = (): number => performance.now() - faultEndTime;
  const probe = Promise.all([
    load.probeReplicas(),
    publishPriceChange(deployment, load),
  ]);
  const [requestRecoveryMs, paymentRecoveryMs, transcodeRecoveryMs] =
    await Promise.all([
      probe.then(getElapsedMs),
      Promise.all([probe, load.stop()])
        .then(() =>
          waitForPayments(deployment, load, options.shouldSkipPaymentDelays),
        )
        .then(getElapsedMs),
      interruptedWork?.waitForTranscode().then(getElapsedMs),
    ]);

  for (const result of load.results) await result.verifyWrites?.();
  return {
    journeyCount: load.results.length,
    failedRequestCount: load.failures.length,
    requestRecoveryMs,
    paymentRecoveryMs,
    transcodeRecoveryMs,
    invariantViolations: await listInvariantViolations(deployment.database),
  };
}
