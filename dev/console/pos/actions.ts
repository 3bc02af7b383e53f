import type { StoreClient } from '@avdar/backoffice';
import { parseRaisedError } from '@avdar/database';

import { PosError, type PosForm } from './form';

/** Returns the message of a refusal; rethrows any other error. */
export function describeRefusal(error: unknown): string {
  if (error instanceof PosError || parseRaisedError(error))
    return (error as Error).message;
  throw error;
}

/** Edits the customer's cart, or the lines in `form` for a walk-in sale. */
export async function changeQuantity(
  client: StoreClient,
  form: PosForm,
  productId: string,
  delta: number,
): Promise<void> {
  if (form.code) {
    const {
      operationResults: [result],
    } = await client.editCart(form.code, [
      { id: form.operationId, type: 'add', productId, qty: delta },
    ]);
    if (result?.status === 'rejected')
      throw new PosError(`${result.code}: the cart was not changed`);
    return;
  }
  const line = form.lines.find(candidate => candidate.productId === productId);
  if (line) line.qty += delta;
  else
    form.lines.push({
      productId,
      qty: delta,
      isSelected: true,
      unitPrice: '',
      serials: '',
    });
  form.lines = form.lines.filter(({ qty }) => qty > 0);
}
