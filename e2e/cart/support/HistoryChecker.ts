import { expect } from 'vitest';

import { getQuantities } from '@avdar/dev/testing/cart';

import { operationQueued, syncSucceeded } from '@app/features/cart/slice';
import { ownerChanged } from '@app/features/session/slice';

/** Records what users did and saw, and compares it with the commit log and the reference model. */
export class HistoryChecker {
  /** By operation id. */
  edits = new Map();
  /** Edits that have not appeared in the commit log. */
  uncommittedEdits = new Set();
  displayedCarts = new Set();
  counts = { applied: 0, rejected: 0, merges: 0 };

  constructor(
    readonly shop,
    readonly model,
  ) {}

  /** The edits of one `queue` must commit in order. */
  recordEdit(operation, queue) {
    const edit = {
      operation,
      queue,
      index: this.edits.size,
      pendingVersions: {},
    };
    this.edits.set(operation.id, edit);
    this.uncommittedEdits.add(edit);
    return edit;
  }

  observeDevice(device) {
    let queue = { device, userId: null };
    const { setItem } = device.storage;
    device.storage.setItem = (key, value) => {
      const edit = this.edits.get(key.split('/').at(-1));
      if (edit) edit.isStored = true;
      return setItem(key, value);
    };
    device.interceptRequest = ({ url, data }) => {
      if (url !== '/cart/operations') return;
      for (const { id } of JSON.parse(data).operations) {
        const edit = this.edits.get(id);
        edit.wasSentUnstored ||= !edit.isStored;
      }
    };

    const observeOwnerChange = ({ reason, userId, previousUserId }) => {
      if (reason === 'signed_in') {
        queue.userId = userId;
      } else if (queue.userId) {
        queue = { device, userId: null };
      }
      if (reason !== 'signed_out') return;
      for (const edit of this.uncommittedEdits) {
        edit.isDiscarded ||=
          edit.queue.device === device &&
          edit.queue.userId === previousUserId &&
          !edit.isAcknowledged;
      }
    };
    const observeAction = (action, { getState }) => {
      if (operationQueued.match(action))
        this.recordEdit(action.payload.operation, queue);
      if (ownerChanged.match(action)) observeOwnerChange(action.payload);
      if (syncSucceeded.match(action)) this.observeResult(action.payload);
      this.observeState(getState().cart);
    };
    device.features.push({
      start: ({ startListening }) =>
        void startListening({ predicate: () => true, effect: observeAction }),
    });
  }

  observeResult({ settledIds, rejections }) {
    for (const id of settledIds) this.edits.get(id).isAcknowledged = true;
    for (const { operation, code } of rejections)
      this.edits.get(operation.id).reportedCode = code;
  }

  observeState({ serverCart, pendingOperations }) {
    if (!serverCart) return;
    this.displayedCarts.add(serverCart);
    for (const { operation } of pendingOperations) {
      const { pendingVersions } = this.edits.get(operation.id);
      pendingVersions[serverCart.ownerKey] = Math.max(
        pendingVersions[serverCart.ownerKey] ?? 0,
        serverCart.version,
      );
    }
  }

  checkOperation({
    operation_id: id,
    owner_key: ownerKey,
    version,
    rejection_code: rejectionCode,
  }) {
    const edit = this.edits.get(id);
    const expected = this.model.applyOperation(
      ownerKey,
      version,
      edit.operation,
    );
    const violations = {
      appliedTwice: !this.uncommittedEdits.delete(edit),
      appliedOutOfOrder: edit.index < edit.queue.lastIndex,
      appliedToAnotherUser:
        this.userIds.includes(ownerKey) &&
        edit.queue.device &&
        edit.queue.userId !== ownerKey,
      resultDiffersFromModel: rejectionCode !== expected.rejectionCode,
      resultMisreported:
        edit.isAcknowledged && (edit.reportedCode ?? null) !== rejectionCode,
      sentBeforeStored: edit.wasSentUnstored,
      displayedTwice:
        expected.hasChanged && edit.pendingVersions[ownerKey] >= version,
    };
    expect(
      Object.keys(violations).filter(name => violations[name]),
      JSON.stringify({
        ...edit,
        queue: edit.queue.userId,
        ownerKey,
        version,
        rejectionCode,
      }),
    ).toEqual([]);
    edit.queue.lastIndex = edit.index;
    this.counts[rejectionCode ? 'rejected' : 'applied'] += 1;
  }

  /** Requires that no request is in flight and that every queue is empty. */
  async checkHistory() {
    this.userIds = (await this.shop.query('SELECT id FROM users')).map(
      user => user.id,
    );
    const entries = await this.shop.query(
      'WITH entries AS (DELETE FROM commit_log RETURNING *) SELECT * FROM entries ORDER BY position',
    );
    for (const entry of entries) {
      if (entry.guest_key) {
        this.model.mergeCarts(entry.guest_key, entry.owner_key, entry.version);
        this.counts.merges += 1;
      } else {
        this.checkOperation(entry);
      }
    }

    // An edit may be missing only if the app was killed before its write finished, or the user signed out.
    const lostEdits = [...this.uncommittedEdits].filter(
      edit => edit.isAcknowledged || (edit.isStored && !edit.isDiscarded),
    );
    expect(lostEdits.map(edit => edit.operation)).toEqual([]);

    for (const cart of this.displayedCarts) {
      expect(getQuantities(cart)).toEqual(
        this.model.quantitiesByVersion.get(
          `${cart.ownerKey}@${cart.version}`,
        ) ?? {},
      );
    }
    this.displayedCarts.clear();
    const rows = await this.shop.query(
      'SELECT get_cart(owner_key) AS cart FROM carts WHERE merged_into IS NULL',
    );
    for (const { cart } of rows)
      expect(getQuantities(cart)).toEqual(
        this.model.getQuantities(cart.ownerKey),
      );
  }
}
