import * as z from 'zod';

// QPay sends amounts and ids as strings in some responses and as numbers in others.
const scalarSchema = z.union([z.string().min(1), z.number()]);
const idSchema = scalarSchema.transform(String);
const numberSchema = scalarSchema
  .transform(Number)
  .pipe(z.number().nonnegative());
const labelSchema = z.string().catch('');

export const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  expires_in: numberSchema,
});

export const createdInvoiceSchema = z.object({
  invoice_id: idSchema,
  qr_text: z.string().min(1),
  urls: z
    .array(
      z.object({
        name: labelSchema,
        description: labelSchema,
        logo: labelSchema,
        link: labelSchema,
      }),
    )
    .catch([]),
});

export const invoiceResponseSchema = z.object({
  sender_invoice_no: z.string(),
});

export const paymentResponseSchema = z.object({ object_id: idSchema });

export const paymentCheckSchema = z.object({
  rows: z.array(
    z.object({
      payment_id: idSchema,
      payment_status: z.string(),
      payment_amount: numberSchema,
      payment_currency: z.string(),
    }),
  ),
});
