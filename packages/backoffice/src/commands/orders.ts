import { Argument, type Command, Option } from 'commander';

import type { Database } from '@avdar/database';
import { orderStatusSchema } from '@avdar/domain';

import { formatList, formatTime } from '../terminal/format';
import { createLimitOption, parseOrderNumberArgument } from './arguments';
import {
  type CommandContext,
  createAction,
  createNotFoundError,
} from './context';
import { showOrder } from './showOrder';

// The other statuses follow from the payment. The database allows them to its owner, whose login a server's .env holds.
const STAFF_STATUSES = orderStatusSchema.exclude([
  'pending_payment',
  'paid',
  'expired',
]).options;

interface OrderFilter {
  status?: string;
  store?: string;
  limit: number;
}

async function listOrders(
  database: Database,
  { status, store, limit }: OrderFilter,
): Promise<string[]> {
  if (store) {
    await database
      .selectFrom('stores')
      .select('id')
      .where('id', '=', store)
      .executeTakeFirstOrThrow(() => createNotFoundError('Store', store));
  }
  const orders = await database
    .selectFrom('orderOverview')
    .selectAll()
    .where(({ and }) => and({ status, storeId: store }))
    .orderBy('createdAt', 'desc')
    .limit(limit + 1)
    .execute();
  const rows = orders.map(order => ({
    Number: order.number,
    Created: formatTime(order.createdAt),
    Channel: order.channel,
    Status: order.status,
    Store: order.storeId ?? '(delivery)',
    Total: order.total,
    Phone: order.customerPhone,
    Customer: order.customerName,
  }));
  return formatList(rows, limit, 'No orders match.');
}

async function setOrderStatus(
  database: Database,
  number: string,
  status: string,
): Promise<string[]> {
  await database
    .updateTable('orders')
    .set({ status })
    .where('number', '=', number)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('Order', number));
  return [`Order ${number} is ${status}.`];
}

export function registerOrderCommands(
  program: Command,
  context: CommandContext,
): void {
  program.commandsGroup('Orders and refunds:');
  program
    .command('list-orders')
    .description('list orders, newest first')
    .addOption(
      new Option('--status <status>', 'only orders in this status').choices(
        orderStatusSchema.options,
      ),
    )
    .option('--store <id>', 'only pickups and sales of this store')
    .addOption(createLimitOption())
    .action(createAction(context, listOrders));
  program
    .command('show-order')
    .description('show an order with its lines, history and refunds')
    .argument('<number>', 'order number', parseOrderNumberArgument)
    .action(createAction(context, showOrder));
  program
    .command('set-order-status')
    .description('move an order to its next status, or cancel it')
    .argument('<number>', 'order number', parseOrderNumberArgument)
    .addArgument(new Argument('<status>', 'new status').choices(STAFF_STATUSES))
    .action(createAction(context, setOrderStatus));
}
