import { MAX_LINE_QTY } from '@avdar/domain';

/** Logs operations and merges. Both triggers run under the cart's lock, so `position` is the order of application. */
export const COMMIT_LOG_SQL = `
  CREATE TABLE commit_log (
    position bigserial, owner_key text, version bigint, operation_id uuid, rejection_code text, guest_key text
  );
  CREATE FUNCTION log_operation() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO commit_log (owner_key, version, operation_id, rejection_code)
    SELECT owner_key, version + 1, NEW.id, NEW.rejection_code FROM carts WHERE owner_key = NEW.owner_key;
    RETURN NULL;
  END $$;
  CREATE FUNCTION log_merge() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO commit_log (owner_key, version, guest_key)
    SELECT owner_key, version, NEW.owner_key FROM carts WHERE owner_key = NEW.merged_into;
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_operation AFTER INSERT ON cart_operations FOR EACH ROW EXECUTE FUNCTION log_operation();
  CREATE TRIGGER log_merge AFTER UPDATE OF merged_into ON carts FOR EACH ROW EXECUTE FUNCTION log_merge();
`;

/** The rules of docs/cart.md. It keeps every change of a line, where the database keeps two versions. */
export class ReferenceModel {
  carts = new Map();
  /** Quantities by `<ownerKey>@<version>`. */
  quantitiesByVersion = new Map();

  constructor(readonly stockByProduct) {}

  getLine(ownerKey, productId) {
    if (!this.carts.has(ownerKey)) this.carts.set(ownerKey, {});
    return (this.carts.get(ownerKey)[productId] ??= { qty: 0, changes: [] });
  }

  getQuantities(ownerKey) {
    const lines = Object.entries(this.carts.get(ownerKey) ?? {});
    return Object.fromEntries(
      lines.flatMap(([productId, { qty }]) =>
        qty > 0 ? [[productId, qty]] : [],
      ),
    );
  }

  recordVersion(ownerKey, version) {
    this.quantitiesByVersion.set(
      `${ownerKey}@${version}`,
      this.getQuantities(ownerKey),
    );
  }

  applyOperation(
    ownerKey,
    version,
    { type, productId, qty, clientId, baseVersion = Infinity },
  ) {
    if (!(productId in this.stockByProduct))
      return { rejectionCode: 'PRODUCT_NOT_FOUND' };
    const line = this.getLine(ownerKey, productId);
    const newQty = { add: Math.max(0, line.qty + qty), set: qty, remove: 0 }[
      type
    ];
    if (newQty === line.qty) return { rejectionCode: null };

    const hasConflict = line.changes.some(
      change => change.version > baseVersion && change.clientId !== clientId,
    );
    if (type !== 'add' && hasConflict)
      return { rejectionCode: 'CART_LINE_CHANGED' };
    if (newQty > MAX_LINE_QTY)
      return { rejectionCode: 'QUANTITY_LIMIT_EXCEEDED' };

    line.qty = newQty;
    line.changes.push({ version, clientId });
    this.recordVersion(ownerKey, version);
    return { rejectionCode: null, hasChanged: true };
  }

  mergeCarts(guestKey, userKey, version) {
    for (const [productId, guestLine] of Object.entries(
      this.carts.get(guestKey) ?? {},
    )) {
      const line = this.getLine(userKey, productId);
      if (
        guestLine.qty === 0 &&
        (line.qty > 0 || guestLine.changes.length === 0)
      )
        continue;

      const qty = Math.min(
        line.qty + guestLine.qty,
        this.stockByProduct[productId] || Infinity,
        MAX_LINE_QTY,
      );
      const isMovedUnchanged = line.qty === 0 && qty === guestLine.qty;
      line.qty = qty;
      line.changes = isMovedUnchanged
        ? [...guestLine.changes, { ...guestLine.changes.at(-1), version }]
        : [{ version, clientId: 'merge' }];
    }
    this.carts.delete(guestKey);
    this.recordVersion(userKey, version);
  }
}
