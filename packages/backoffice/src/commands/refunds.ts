import type { Command } from 'commander';
import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import { formatMoney } from '@avdar/domain';

import { formatList, formatTime } from '../terminal/format';
import {
  createLimitOption,
  parseIntegerArgument,
  parseTextArgument,
} from './arguments';
import {
  type CommandContext,
  CommandError,
  createAction,
  createNotFoundError,
} from './context';

async function listRefunds(
  database: Database,
  { settled, limit }: { settled?: boolean; limit: number },
): Promise<string[]> {
  const refunds = await database
    .selectFrom('refundOverview')
    .selectAll()
    .where('settledAt', settled ? 'is not' : 'is', null)
    .orderBy('id', settled ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  const rows = refunds.map(refund => ({
    Id: String(refund.id),
    Created: formatTime(refund.createdAt),
    Order: refund.orderNumber,
    Amount: refund.amount,
    Reason: refund.reason,
    ...(settled && {
      Settled: formatTime(refund.settledAt),
      Reference: refund.settlementReference,
    }),
    'QPay payment': refund.paymentId,
    Phone: refund.customerPhone,
    Customer: refund.customerName,
  }));
  return formatList(
    rows,
    limit,
    `No refunds are ${settled ? 'settled' : 'due'}.`,
  );
}

async function settleRefund(
  database: Database,
  id: number,
  settlementReference: string,
): Promise<string[]> {
  const settledRefund = await database
    .updateTable('refunds')
    .set({ settledAt: sql`now()`, settlementReference })
    .where('id', '=', id)
    .where('settledAt', 'is', null)
    .returning('amount')
    .executeTakeFirst();
  if (settledRefund)
    return [`Refund ${id} of ${formatMoney(settledRefund.amount)} is settled.`];

  const refund = await database
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Refund', id));
  throw new CommandError(
    `Refund ${id} was already settled at ${formatTime(refund.settledAt)}, with reference "${refund.settlementReference ?? ''}".`,
  );
}

export function registerRefundCommands(
  program: Command,
  context: CommandContext,
): void {
  program.commandsGroup('Orders and refunds:');
  program
    .command('list-refunds')
    .description('list the refunds that are due, oldest first')
    .option('--settled', 'list settled refunds instead, newest first')
    .addOption(createLimitOption())
    .action(createAction(context, listRefunds));
  program
    .command('settle-refund')
    .description('record that a refund was paid')
    .argument('<id>', 'refund id', parseIntegerArgument)
    .argument(
      '<reference>',
      'bank transfer number or cash receipt',
      parseTextArgument,
    )
    .action(createAction(context, settleRefund));
}
