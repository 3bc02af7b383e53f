import type { Cart } from '@avdar/domain';

import { type ApiError, createApiError } from '@app/api';
import { selectToken } from '@app/features/session/slice';
import type { AppStore, RootState } from '@app/redux';
import { calculateBackoffMs } from '@app/utils/backoff';

import {
  cartRestored,
  operationSaveFailed,
  operationsLoaded,
  syncFailed,
  syncSucceeded,
} from '../slice';
import type { CartStorage, Owner } from './CartStorage';
import type { PendingOperation } from './schemas';
import { sendBatch } from './sendBatch';

export const OPERATIONS_PER_REQUEST = 100;
const MAX_RETRY_DELAY_MS = 10_000;
const EMPTY_CART: Cart = { ownerKey: '', version: 0, lines: [], subtotal: 0 };

/**
 * Sends one owner's queue and keeps their cart current, with one request in flight at a time.
 * While operations are pending it refetches by sending them again: a plain read could already
 * include an operation whose response was lost, which would then be displayed twice.
 */
export class CartSynchronizer {
  private readonly abortController = new AbortController();
  private readonly restoration: Promise<void>;
  private activeLoop: Promise<ApiError | null> | null = null;
  private isSyncRequested = false;
  private notifiedVersion = 0;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    private readonly storage: CartStorage,
    private readonly owner: Owner,
  ) {
    this.restoration = this.restoreCart();
  }

  /** Resolves to null once the queue is empty and the cart is current, or to the first error. Retries continue. */
  syncCart(): Promise<ApiError | null> {
    this.isSyncRequested = true;
    return this.startLoop();
  }

  /** Fetches nothing if a response has brought `version`, as it does for this client's own edits. */
  syncToVersion(version: number): void {
    this.notifiedVersion = Math.max(this.notifiedVersion, version);
    void this.startLoop();
  }

  submitOperation(pending: PendingOperation): void {
    this.storage.saveOperation(this.owner, pending).catch(() => {
      if (!this.isStopped) this.store.dispatch(operationSaveFailed());
    });
    void this.syncCart();
  }

  saveSnapshot(settledIds: string[] = []): void {
    if (this.isStopped) return;
    const { serverCart, rejections, adjustments } = this.state;
    // The snapshot is a cache; the next response writes it again.
    this.storage
      .saveSnapshot(this.owner, {
        serverCart,
        rejections,
        adjustments,
        settledIds,
      })
      .catch(() => {});
  }

  stop(): void {
    clearTimeout(this.retryTimer);
    this.abortController.abort();
  }

  /** Includes guest edits that have not moved yet, which belong to this owner since sign-in. */
  async deleteStoredCart(): Promise<void> {
    this.stop();
    await Promise.allSettled([
      this.storage.deleteCart(null),
      this.storage.deleteCart(this.owner),
    ]);
  }

  private get state(): RootState['cart'] {
    return this.store.getState().cart;
  }

  private get isStopped(): boolean {
    return this.abortController.signal.aborted;
  }

  private get hasToken(): boolean {
    return selectToken(this.store.getState()) !== null;
  }

  private get needsSync(): boolean {
    const { pendingOperations, serverCart } = this.state;
    return (
      this.isSyncRequested ||
      pendingOperations.length > 0 ||
      this.notifiedVersion > (serverCart?.version ?? 0)
    );
  }

  private async restoreCart(): Promise<void> {
    const [snapshot, operations] = await Promise.all([
      this.storage.openCart(this.owner).catch(() => null),
      this.loadNewOperations(),
    ]);
    if (this.isStopped) return;
    // A visitor without a token has no cart on the server, so the first launch needs no network.
    this.store.dispatch(
      cartRestored({
        ...(this.hasToken ? snapshot : { serverCart: EMPTY_CART }),
        operations,
      }),
    );
  }

  /** After a failed read the operations stay in storage, and the next request reads them again. */
  private loadNewOperations(): Promise<PendingOperation[]> {
    const knownIds = this.state.pendingOperations.map(
      ({ operation }) => operation.id,
    );
    return this.storage.loadOperations(this.owner, knownIds).catch(() => []);
  }

  private startLoop(): Promise<ApiError | null> {
    return (this.activeLoop ??= this.runLoop());
  }

  private async runLoop(): Promise<ApiError | null> {
    try {
      await this.restoration;
      while (!this.isStopped && this.needsSync) {
        const error = await this.sendNextBatch();
        if (error && !this.isStopped) {
          this.scheduleRetry(error);
          this.store.dispatch(syncFailed(error));
          return error;
        }
      }
      return this.isStopped ? createApiError('CANCELLED') : null;
    } finally {
      this.activeLoop = null;
    }
  }

  private async sendNextBatch(): Promise<ApiError | undefined> {
    // Another tab may have queued operations, and may have closed since.
    const loadedOperations = await this.loadNewOperations();
    if (this.isStopped) return;
    if (loadedOperations.length > 0)
      this.store.dispatch(operationsLoaded(loadedOperations));

    clearTimeout(this.retryTimer);
    this.isSyncRequested = false;
    this.notifiedVersion = 0;
    const batch = this.state.pendingOperations.slice(0, OPERATIONS_PER_REQUEST);
    if (batch.length === 0 && !this.hasToken) return;
    await this.storage.waitForWrites();
    if (this.isStopped) return;

    const { data, error } = await this.store.dispatch(
      sendBatch(batch, this.abortController.signal),
    );
    if (error || this.isStopped) return error;
    this.failureCount = 0;
    this.store.dispatch(syncSucceeded(data));
    this.saveSnapshot(data.settledIds);
  }

  private scheduleRetry({ details }: ApiError): void {
    // A sync requested during the failed request, such as on reconnection, restarts the backoff.
    if (this.isSyncRequested) this.failureCount = 0;
    const delayMs = Math.max(
      calculateBackoffMs(this.failureCount++, MAX_RETRY_DELAY_MS),
      Number(details.retryAfterSeconds ?? 0) * 1000,
    );
    this.retryTimer = setTimeout(() => this.syncCart(), delayMs);
  }
}
