import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';

import { ApiClient } from '@avdar/dev/testing/apiClient';
import {
  createAddOperation,
  sendCartOperations,
} from '@avdar/dev/testing/cart';
import { placeOrder } from '@avdar/dev/testing/checkout';
import {
  downloadFile,
  renderWithFfmpeg,
  uploadMedia,
} from '@avdar/dev/testing/media';
import { createGuest } from '@avdar/dev/testing/signIn';
import { waitUntil } from '@avdar/dev/testing/waitUntil';
import type { Post } from '@avdar/domain';

import { PRODUCT_IDS } from '../support/deployment';
import { PURCHASE_JOURNEYS, signInCustomer } from '../support/journeys';
import { RETRY_OPTIONS } from '../support/RetryingClient';
import type { Scenario, ScenarioContext } from '../support/runScenario';

/** Blocks every buyer's checkout between its order's commit and QPay's answer. Returns the function that resumes them. */
async function suspendCheckouts({
  qpay,
  replicas,
}: ScenarioContext): Promise<() => void> {
  const emitter = new EventEmitter();
  const resumption = once(emitter, 'resume');
  let suspendedCount = 0;
  qpay.setFaults({
    async request(operation) {
      if (operation !== 'createInvoice') return null;
      suspendedCount++;
      await resumption;
      return null;
    },
  });
  await waitUntil(
    'every buyer is in checkout',
    () => suspendedCount >= replicas.length * PURCHASE_JOURNEYS.length,
  );
  return () => {
    qpay.setFaults();
    emitter.emit('resume');
  };
}

export const REPLICA_SCENARIOS: Scenario[] = [
  {
    name: 'kill -9 during checkout',
    async injectFault(context) {
      const resumeCheckouts = await suspendCheckouts(context);
      await context.replicas[0]!.stop('SIGKILL');
      resumeCheckouts();
      await context.waitForFailures('NETWORK_ERROR');
      await context.restartReplica(0);
    },
  },
  {
    name: 'kill -9 during a transcode',
    needsFfmpeg: true,
    async injectFault(context) {
      const { load, media, replicas } = context;
      const [client] = load.createClients({ canFailOver: true });
      const { customer } = await signInCustomer(client!, context);
      const video = await renderWithFfmpeg(
        '-f lavfi -i testsrc2=s=90x160:r=10:d=3',
      );
      const { url } = (await uploadMedia(customer, video)).body;

      const pid = await waitUntil(
        'a transcode starts',
        media.readTranscoderPid,
      );
      const replicaIndex = replicas.findIndex(
        replica => replica.process.pid === pid,
      );
      await replicas[replicaIndex]!.stop('SIGKILL');
      const { body: post } = await customer.post<Post>('/posts', {
        media: [{ url }],
      });
      assert.equal(post.status, 'processing');
      await context.waitForFailures('NETWORK_ERROR');
      await context.restartReplica(replicaIndex);

      return {
        async waitForTranscode() {
          const isReady = async (): Promise<boolean> =>
            (await customer.get<Post>(`/posts/${post.id}`)).body.status ===
            'ready';
          await waitUntil(`post ${post.id} is ready`, isReady, RETRY_OPTIONS);
          const rendition = await downloadFile(customer.baseUrl + url);
          await assert.doesNotReject(
            renderWithFfmpeg('-xerror -i input', 'avi', rendition),
          );
        },
      };
    },
  },
  {
    name: 'SIGTERM during checkout',
    async injectFault(context) {
      const replica = context.replicas[0]!;
      // This client does not retry, so its order fails unless the replica finishes it.
      const buyer = await createGuest(new ApiClient(replica.baseUrl));
      await sendCartOperations(buyer, createAddOperation(PRODUCT_IDS[0]));
      const resumeCheckouts = await suspendCheckouts(context);
      const requestCount = context.qpay.countRequests('createInvoice');

      async function stopDuringCheckout(): Promise<void> {
        await waitUntil(
          'the order reaches QPay',
          () => context.qpay.countRequests('createInvoice') > requestCount,
        );
        const exit = replica.stop('SIGTERM');
        await waitUntil(
          'the replica refuses connections',
          () => context.load.failures.length > 0,
        );
        resumeCheckouts();
        await exit;
      }

      const [order] = await Promise.all([
        placeOrder(buyer),
        stopDuringCheckout(),
      ]);
      await context.restartReplica(0);
      assert.notEqual(order.invoice, null);
      assert.equal(replica.process.exitCode, 0);
    },
  },
];
