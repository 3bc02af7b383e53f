import {
  type CartLine,
  type CartOperation,
  MAX_CART_LINES,
  MAX_LINE_QTY,
} from '@avdar/domain';

import type { LocalLine, PendingOperation } from './schemas';

export interface DisplayedLine extends LocalLine {
  /** Whether the server has yet to acknowledge an edit of this line. */
  isPending: boolean;
}

function calculateQty(operation: CartOperation, currentQty: number): number {
  if (operation.type === 'remove') return 0;
  return operation.type === 'set' ? operation.qty : currentQty + operation.qty;
}

/** Predicts the server's lines after `pendingOperations`, assuming that none conflicts. */
export function applyPendingOperations(
  serverLines: CartLine[],
  pendingOperations: PendingOperation[],
): DisplayedLine[] {
  const lines = new Map<string, DisplayedLine>(
    serverLines.map(line => [
      line.productId,
      { ...line, isStockKnown: true, isPending: false },
    ]),
  );
  for (const { operation, line } of pendingOperations) {
    const currentLine = lines.get(operation.productId);
    const qty = calculateQty(operation, currentLine?.qty ?? 0);
    if (qty <= 0) {
      lines.delete(operation.productId);
    } else if (
      qty <= MAX_LINE_QTY &&
      (currentLine || lines.size < MAX_CART_LINES)
    ) {
      lines.set(operation.productId, {
        ...(currentLine ?? line),
        qty,
        isPending: true,
      });
    }
  }
  return [...lines.values()].sort(
    (left, right) => left.sortOrder - right.sortOrder,
  );
}
