import { sql } from 'kysely';

import type { Database } from '@avdar/database';
import type { CartOperation } from '@avdar/domain';

import type {
  Receipt,
  SaleRequest,
  StoreCart,
  StoreCartEditResult,
} from './types';

/** Calls the SQL functions of docs/store-integration.md for one store. */
export class StoreClient {
  constructor(
    private readonly database: Database,
    private readonly storeId: string,
  ) {}

  openCart(cartCode: string): Promise<StoreCart> {
    return this.callFunction('open_store_cart', cartCode);
  }

  editCart(
    cartCode: string,
    operations: CartOperation[],
  ): Promise<StoreCartEditResult> {
    return this.callFunction(
      'edit_store_cart',
      cartCode,
      JSON.stringify(operations),
    );
  }

  recordSale({
    idempotencyKey,
    lines,
    cartCode,
    customerPhone,
    pointsUsed = 0,
    overridePayment = false,
    cartVersion,
  }: SaleRequest): Promise<Receipt> {
    return this.callFunction(
      'record_store_sale',
      idempotencyKey,
      JSON.stringify(lines),
      cartCode,
      customerPhone,
      pointsUsed,
      overridePayment,
      cartVersion,
    );
  }

  getReceipt(orderNumber: string): Promise<Receipt> {
    return this.callFunction('get_store_receipt', orderNumber);
  }

  voidSale(orderNumber: string): Promise<Receipt> {
    return this.callFunction('void_store_sale', orderNumber);
  }

  private async callFunction<Result>(
    name: string,
    ...parameters: unknown[]
  ): Promise<Result> {
    const { rows } = await sql<{ result: Result }>`
      SELECT ${sql.id(name)}(${sql.join([this.storeId, ...parameters])}) AS result
    `.execute(this.database);
    return rows[0]!.result;
  }
}
