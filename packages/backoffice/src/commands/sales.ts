import { type Command, InvalidArgumentError } from 'commander';

import type { Database } from '@avdar/database';
import { formatMoney } from '@avdar/domain';

import { StoreClient } from '../store/StoreClient';
import type { Receipt, SaleLine } from '../store/types';
import { formatFields, formatTable, formatTime } from '../terminal/format';
import {
  createStoreOption,
  parseIntegerArgument,
  parseOrderNumberArgument,
  parsePhoneArgument,
  type StoreOptions,
} from './arguments';
import { type CommandContext, createAction } from './context';

const LINE_SYNTAX = 'PRODUCT_ID[:QTY[:UNIT_PRICE[:SERIAL...]]]';

interface SaleOptions extends StoreOptions {
  key: string;
  code?: string;
  phone?: string;
  points?: number;
  overridePayment?: boolean;
}

function appendSaleLine(text: string, lines: SaleLine[] = []): SaleLine[] {
  const [productId, qty, unitPrice, ...serials] = text.split(':');
  if (!productId) throw new InvalidArgumentError(`Expected ${LINE_SYNTAX}.`);
  return [
    ...lines,
    {
      productId,
      qty: qty ? parseIntegerArgument(qty) : 1,
      unitPrice: unitPrice ? parseIntegerArgument(unitPrice) : undefined,
      serials,
    },
  ];
}

function formatReceipt({ lines, refund, ...receipt }: Receipt): string[] {
  return [
    `${receipt.isVoided ? 'Voided sale' : 'Sale'} ${receipt.number}, ${formatTime(receipt.createdAt)}`,
    '',
    ...formatTable(
      lines.map(line => ({
        Product: line.productId,
        Qty: line.qty,
        Price: line.unitPrice,
        'Warranty until': line.warrantyEndsAt,
        Serials: line.serials.join(', '),
        Name: line.name.mn,
      })),
    ),
    '',
    ...formatFields({
      Subtotal: formatMoney(receipt.subtotal),
      'Points used': receipt.pointsUsed,
      Total: formatMoney(receipt.total),
      'Points earned': receipt.hasAccount
        ? receipt.pointsEarned
        : 'none (no account)',
      'Earned points already spent': refund?.unrecoveredPoints || null,
      Refund:
        refund &&
        `${formatMoney(refund.amount)} (id ${refund.id}, ${refund.settledAt ? 'settled' : 'due'})`,
    }),
  ];
}

async function recordSale(
  database: Database,
  lines: SaleLine[],
  options: SaleOptions,
): Promise<string[]> {
  return formatReceipt(
    await new StoreClient(database, options.store).recordSale({
      idempotencyKey: options.key,
      lines,
      cartCode: options.code,
      customerPhone: options.phone,
      pointsUsed: options.points,
      overridePayment: options.overridePayment,
    }),
  );
}

async function voidSale(
  database: Database,
  number: string,
  { store }: StoreOptions,
): Promise<string[]> {
  return formatReceipt(await new StoreClient(database, store).voidSale(number));
}

export function registerSaleCommands(
  program: Command,
  context: CommandContext,
): void {
  program.commandsGroup('Store sales:');
  program
    .command('record-sale')
    .description('record a sale paid in a store')
    .argument('<lines...>', LINE_SYNTAX, appendSaleLine)
    .addOption(createStoreOption())
    .requiredOption(
      '--key <text>',
      'receipt number; repeating it returns the same sale',
    )
    .option('--code <digits>', "code on the customer's Cart screen")
    .option(
      '--phone <number>',
      'attach the sale to the account with this number',
      parsePhoneArgument,
    )
    .option(
      '--points <count>',
      'points to spend; requires --code',
      parseIntegerArgument,
    )
    .option(
      '--override-payment',
      'sell despite an open or just confirmed online payment for the same products',
    )
    .action(createAction(context, recordSale));
  program
    .command('void-sale')
    .description('reverse a mistaken store sale')
    .argument(
      '<number>',
      'order number on the receipt',
      parseOrderNumberArgument,
    )
    .addOption(createStoreOption())
    .action(createAction(context, voidSale));
}
