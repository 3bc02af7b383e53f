import { randomUUID } from 'node:crypto';

import type { Command } from 'commander';

import type { Database } from '@avdar/database';
import { formatMoney } from '@avdar/domain';

import { StoreClient } from '../store/StoreClient';
import type { StoreCart } from '../store/types';
import { formatFields, formatTable } from '../terminal/format';
import {
  createStoreOption,
  parseIntegerArgument,
  type StoreOptions,
} from './arguments';
import { type CommandContext, CommandError, createAction } from './context';

function formatCart({
  lines,
  subtotal,
  customer,
  pendingOrders,
}: StoreCart): string[] {
  return [
    ...formatTable(
      lines.map(line => ({
        Product: line.productId,
        Qty: line.qty,
        Available: line.availableQty,
        Price: line.price,
        Name: line.name.mn,
      })),
      'The cart is empty.',
    ),
    '',
    ...formatFields({
      Subtotal: formatMoney(subtotal),
      Customer: customer ? customer.displayName || 'signed in' : 'guest',
      'Points balance': customer?.pointsBalance,
      'Awaiting online payment': pendingOrders
        .map(order => order.number)
        .join(', '),
    }),
  ];
}

async function showCart(
  database: Database,
  code: string,
  { store }: StoreOptions,
): Promise<string[]> {
  return formatCart(await new StoreClient(database, store).openCart(code));
}

function createEditHandler(type: 'add' | 'set') {
  return async (
    database: Database,
    code: string,
    productId: string,
    qty: number,
    { store }: StoreOptions,
  ): Promise<string[]> => {
    const {
      cart,
      operationResults: [result],
    } = await new StoreClient(database, store).editCart(code, [
      { id: randomUUID(), type, productId, qty },
    ]);
    if (result?.status === 'rejected')
      throw new CommandError(
        `${result.code}: the line of product "${productId}" was not changed`,
      );
    return formatCart(cart);
  };
}

export function registerCartCommands(
  program: Command,
  context: CommandContext,
): void {
  const addCartCommand = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .argument('<code>', "code on the customer's Cart screen")
      .addOption(createStoreOption());

  program.commandsGroup('Carts:');
  addCartCommand('show-cart', "show a customer's cart").action(
    createAction(context, showCart),
  );
  addCartCommand('add-to-cart', "add a product to a customer's cart")
    .argument('<product-id>')
    .argument('[qty]', 'units to add', parseIntegerArgument, 1)
    .action(createAction(context, createEditHandler('add')));
  addCartCommand('set-cart-qty', 'set the quantity of a cart line')
    .argument('<product-id>')
    .argument('<qty>', 'new quantity; 0 removes the line', parseIntegerArgument)
    .action(createAction(context, createEditHandler('set')));
}
