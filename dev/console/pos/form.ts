import { randomUUID } from 'node:crypto';

import * as z from 'zod';

import type { SaleRequest } from '@avdar/backoffice';
import { parseMoney, textSchema } from '@avdar/domain';

/** A refusal that the terminal shows to the cashier. */
export class PosError extends Error {}

const fieldSchema = textSchema.trim().default('');
/** A field that each line repeats. */
const listSchema = z
  .union([textSchema.transform(text => [text]), z.array(textSchema)])
  .default([]);

/** The terminal keeps its whole state in one form, so a refused action loses no input. */
export const posFormSchema = z
  .object({
    storeId: fieldSchema,
    code: fieldSchema,
    /** The code of the cart that the page showed. */
    openedCode: fieldSchema,
    cartVersion: z.coerce.number().int().optional(),
    query: fieldSchema,
    phone: fieldSchema,
    points: fieldSchema,
    overridePayment: z.coerce.boolean().default(false),
    saleKey: textSchema.default(() => randomUUID()),
    /** New on each page, so that resubmitting a page repeats no cart edit. */
    operationId: z.guid().default(() => randomUUID()),
    /** `sell`, or `<quantity delta>:<product id>`. */
    command: fieldSchema,
    selectedId: listSchema,
    productId: listSchema,
    qty: listSchema,
    unitPrice: listSchema,
    serials: listSchema,
  })
  .transform(
    ({
      selectedId,
      productId,
      qty,
      unitPrice,
      serials,
      openedCode,
      ...fields
    }) => ({
      ...fields,
      // The lines of one customer must not be sold to the next.
      lines: (openedCode === fields.code ? productId : []).map((id, index) => ({
        productId: id,
        isSelected: selectedId.includes(id),
        qty: Number(qty[index]),
        unitPrice: unitPrice[index] ?? '',
        serials: serials[index] ?? '',
      })),
    }),
  );

export type PosForm = z.infer<typeof posFormSchema>;
export type FormLine = PosForm['lines'][number];

function parseAmount(label: string, text: string): number {
  const amount = parseMoney(text);
  if (amount === null)
    throw new PosError(`${label} "${text}" is not a whole number.`);
  return amount;
}

export function createSaleRequest(form: PosForm): SaleRequest {
  const selectedLines = form.lines.filter(line => line.isSelected);
  if (selectedLines.length === 0)
    throw new PosError('Select at least one line to sell.');
  return {
    idempotencyKey: form.saleKey,
    lines: selectedLines.map(({ productId, qty, unitPrice, serials }) => ({
      productId,
      qty,
      unitPrice: parseAmount('Unit price', unitPrice),
      serials: serials.split(/[\s,]+/).filter(Boolean),
    })),
    cartCode: form.code || undefined,
    cartVersion: form.cartVersion,
    customerPhone: form.phone,
    pointsUsed: parseAmount('Points', form.points || '0'),
    overridePayment: form.overridePayment,
  };
}
