import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type { Notification } from 'pg';

import type { ServerEvent } from '@avdar/domain';

import type { DatabaseConnections } from './databaseConnections';

interface TopicPayloads {
  products: string[];
  /** Product ids. */
  stock: string[];
  catalog_definitions: string[];
  /** Token hashes. */
  sessions: string[];
  owner_events: { ownerKey: string; event: ServerEvent };
}
type Topic = keyof TopicPayloads;

const TOPICS: Topic[] = [
  'products',
  'stock',
  'catalog_definitions',
  'sessions',
  'owner_events',
];
const LISTEN_STATEMENT = TOPICS.map(topic => `LISTEN ${topic};`).join('');
const PROBE_INTERVAL_MS = 500;

export interface ChangeListener {
  /** A null payload means that anything may have changed: a bulk write, or notifications lost while disconnected. */
  subscribe<Name extends Topic>(
    topic: Name,
    listener: (payload: TopicPayloads[Name] | null) => void,
  ): void;
  stop(): Promise<void>;
}

export async function startChangeListener(
  connections: DatabaseConnections,
  logger: FastifyBaseLogger,
): Promise<ChangeListener> {
  const emitter = new EventEmitter();
  // A pool of one replaces a lost connection on the next query.
  const pool = connections.createPool({
    max: 1,
    idleTimeoutMillis: 0,
    application_name: 'avdar_listener',
  });
  let isNewConnection = false;

  function dispatchNotification({ channel, payload }: Notification): void {
    try {
      emitter.emit(channel, JSON.parse(payload || 'null'));
    } catch (error) {
      logger.error({ err: error, channel }, 'notification failed');
    }
  }

  // LISTEN is idempotent, so repeating it both detects a dead connection and subscribes its replacement.
  async function ensureListening(): Promise<void> {
    await connections.monitorProbe(pool.query(LISTEN_STATEMENT));
    if (!isNewConnection) return;
    isNewConnection = false;
    for (const topic of TOPICS) emitter.emit(topic, null);
  }

  async function runProbeLoop(): Promise<void> {
    while (!pool.ending) {
      await Promise.all([
        ensureListening().catch((error: unknown) =>
          logger.warn({ err: error }, 'change listener disconnected'),
        ),
        sleep(PROBE_INTERVAL_MS, null, { ref: false }),
      ]);
    }
  }

  pool.on('connect', client => {
    isNewConnection = true;
    client.on('notification', dispatchNotification);
  });
  await ensureListening();
  void runProbeLoop();

  return {
    subscribe(topic, listener) {
      emitter.on(topic, listener);
    },
    stop: () => pool.end(),
  };
}
