import pLimit from 'p-limit';
import type * as z from 'zod';

import type { KeyValueStorage } from '@app/services';

import {
  type PendingOperation,
  pendingOperationSchema,
  type Snapshot,
  snapshotSchema,
} from './schemas';

/** A user's id, or null for the guest. */
export type Owner = string | null;

const SNAPSHOT_PREFIX = 'cart/snapshot/';

const getSnapshotKey = (owner: Owner): string =>
  SNAPSHOT_PREFIX + (owner ?? 'guest');
const getQueuePrefix = (owner: Owner): string =>
  `cart/queue/${owner ?? 'guest'}/`;

/** A corrupt value reads as absent, so it affects no other key. */
function parseValue<Value>(
  schema: z.ZodType<Value>,
  json: string | null,
): Value | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/**
 * Stores each pending operation under its own key, so that tabs never overwrite each other's.
 * Calls take effect in the order in which they were made.
 */
export class CartStorage {
  private readonly runInOrder = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {}

  /** Deletes other owners' snapshots, moves the guest's queue to a signed-in `owner`, and returns its snapshot. */
  openCart(owner: Owner): Promise<Snapshot | null> {
    return this.runInOrder(async () => {
      const snapshotKey = getSnapshotKey(owner);
      const snapshotKeys = await this.listKeys(SNAPSHOT_PREFIX);
      await this.storage.removeMany(
        snapshotKeys.filter(key => key !== snapshotKey),
      );
      if (owner) {
        for (const pending of await this.readOperations(null)) {
          await this.writeOperation(owner, pending);
          await this.removeOperations(null, [pending.operation.id]);
        }
      }
      const snapshot = parseValue(
        snapshotSchema,
        await this.storage.getItem(snapshotKey),
      );
      await this.removeOperations(owner, snapshot?.settledIds ?? []);
      return snapshot;
    });
  }

  loadOperations(
    owner: Owner,
    excludedIds: string[],
  ): Promise<PendingOperation[]> {
    return this.runInOrder(() =>
      this.readOperations(owner, new Set(excludedIds)),
    );
  }

  saveOperation(owner: Owner, pending: PendingOperation): Promise<void> {
    return this.runInOrder(() => this.writeOperation(owner, pending));
  }

  /** Also removes the operations in `snapshot.settledIds` from the queue. */
  saveSnapshot(owner: Owner, snapshot: Snapshot): Promise<void> {
    return this.runInOrder(async () => {
      try {
        await this.storage.setItem(
          getSnapshotKey(owner),
          JSON.stringify(snapshot),
        );
      } finally {
        await this.removeOperations(owner, snapshot.settledIds);
        // If storage was full at sign-in, the operations are still in the guest's queue.
        if (owner) await this.removeOperations(null, snapshot.settledIds);
      }
    });
  }

  deleteCart(owner: Owner): Promise<void> {
    return this.runInOrder(async () => {
      const queueKeys = await this.listKeys(getQueuePrefix(owner));
      await this.storage.removeMany([getSnapshotKey(owner), ...queueKeys]);
    });
  }

  waitForWrites(): Promise<void> {
    return this.runInOrder(async () => {});
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private async readOperations(
    owner: Owner,
    excludedIds?: Set<string>,
  ): Promise<PendingOperation[]> {
    const prefix = getQueuePrefix(owner);
    const keys = (await this.listKeys(prefix)).filter(
      key => !excludedIds?.has(key.slice(prefix.length)),
    );
    if (keys.length === 0) return [];
    return Object.values(await this.storage.getMany(keys))
      .flatMap(json => parseValue(pendingOperationSchema, json) ?? [])
      .sort((left, right) => left.sequence - right.sequence);
  }

  private writeOperation(
    owner: Owner,
    pending: PendingOperation,
  ): Promise<void> {
    return this.storage.setItem(
      getQueuePrefix(owner) + pending.operation.id,
      JSON.stringify(pending),
    );
  }

  private removeOperations(owner: Owner, ids: string[]): Promise<void> {
    return this.storage.removeMany(ids.map(id => getQueuePrefix(owner) + id));
  }
}
