import { expect, onTestFinished, test } from 'vitest';

import { createRandom } from '@avdar/dev/demo/random';
import { insertProduct, startTestServer } from '@avdar/dev/testing/index';

import { HistoryChecker } from './support/HistoryChecker';
import { COMMIT_LOG_SQL, ReferenceModel } from './support/ReferenceModel';
import { Simulation } from './support/Simulation';

const OPERATION_COUNT = Number(process.env.CART_MODEL_OPERATIONS ?? 1500);
const SEED = Number(process.env.CART_MODEL_SEED ?? 1);
const ROUND_SIZE = 500;
// Few products make conflicts frequent, and low stock makes merges cap.
const STOCK_BY_PRODUCT = {
  tv: 4,
  stand: 8,
  cable: 5000,
  lamp: 5000,
  'sold-out': 0,
};

test(
  `${OPERATION_COUNT} edits by three devices and a POS are neither lost nor doubled (seed ${SEED})`,
  { timeout: 60_000 + OPERATION_COUNT * 40 },
  async () => {
    const shop = await startTestServer({
      environment: { DATABASE_POOL_SIZE: '3', LOG_LEVEL: 'silent' },
    });
    onTestFinished(() => shop.close());
    await shop.query(COMMIT_LOG_SQL);
    for (const [id, warehouse] of Object.entries(STOCK_BY_PRODUCT)) {
      await insertProduct(shop.database, { id, stock: { warehouse } });
    }
    const checker = new HistoryChecker(
      shop,
      new ReferenceModel(STOCK_BY_PRODUCT),
    );
    const simulation = new Simulation({
      shop,
      checker,
      servers: [shop, await shop.startReplica()],
      random: createRandom(SEED),
      productIds: [...Object.keys(STOCK_BY_PRODUCT), 'unknown'],
    });
    await Promise.all(simulation.devices.map(device => device.startApp()));
    onTestFinished(() =>
      simulation.devices.forEach(device => device.killApp()),
    );

    while (checker.edits.size < OPERATION_COUNT) {
      await simulation.runRound(ROUND_SIZE);
      await checker.checkHistory();
    }

    const counts = {
      edits: checker.edits.size,
      ...checker.counts,
      ...simulation.stepCounts,
      ...simulation.network.faultCounts,
    };
    if (process.env.CART_MODEL_OPERATIONS) console.table(counts);
    expect(counts.applied).toBeGreaterThan(OPERATION_COUNT / 4);
    expect(counts.rejected).toBeGreaterThan(0);
    expect(counts.merges).toBeGreaterThan(0);
  },
);
