import { setTimeout as sleep } from 'node:timers/promises';

import type { Deployment } from './deployment';
import { type JourneyResult, JOURNEYS } from './journeys';
import { type RequestFailure, RetryingClient } from './RetryingClient';

/** Runs every journey on every replica, and records the results and the failed requests. */
export class ShoppingLoad {
  readonly results: JourneyResult[] = [];
  readonly failures: RequestFailure[] = [];
  private isRunning = false;
  private loops: Promise<PromiseSettledResult<void>[]> = Promise.resolve([]);

  constructor(private readonly deployment: Deployment) {}

  /** Returns one client per replica. */
  createClients({ canFailOver }: { canFailOver: boolean }): RetryingClient[] {
    const baseUrls = this.deployment.replicas.map(replica => replica.baseUrl);
    return baseUrls.map(baseUrl => {
      const fallbackUrls = baseUrls.filter(
        url => canFailOver && url !== baseUrl,
      );
      return new RetryingClient([baseUrl, ...fallbackUrls], this.failures);
    });
  }

  /** Completes every journey once on each replica, without failover. */
  async probeReplicas(): Promise<void> {
    const runners = this.createRunners(
      this.createClients({ canFailOver: false }),
    );
    await Promise.all(runners.map(runJourney => runJourney()));
  }

  start(thinkTimeMs: number): void {
    this.isRunning = true;
    const runners = this.createRunners(
      this.createClients({ canFailOver: true }),
    );
    this.loops = Promise.allSettled(
      runners.map(async runJourney => {
        while (this.isRunning) {
          await runJourney();
          await sleep(thinkTimeMs);
        }
      }),
    );
  }

  /** Finishes the running journeys. Throws if any journey received an unexpected response. */
  async stop(): Promise<void> {
    this.isRunning = false;
    for (const loop of await this.loops)
      if (loop.status === 'rejected') throw loop.reason;
  }

  private createRunners(clients: RetryingClient[]): (() => Promise<void>)[] {
    return clients.flatMap(client =>
      JOURNEYS.map(runJourney => async () => {
        this.results.push(await runJourney(client, this.deployment));
      }),
    );
  }
}
