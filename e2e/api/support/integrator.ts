import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ApiClient, type TestServer } from '@avdar/dev/testing/index';
import type { GuestSession, Order, Quote, SignInResult } from '@avdar/domain';

/** Uses the shop as another program would: only through the routes and commands that are fixed. */
export class Integrator {
  constructor(private readonly shop: TestServer) {}

  async importFile(command: string, rows: string[]): Promise<void> {
    const filePath = path.join(this.shop.mediaDirectory, `${command}.csv`);
    await writeFile(filePath, rows.join('\n'));
    await promisify(execFile)(
      'npm',
      ['run', 'backoffice', '--', command, filePath],
      {
        env: { ...process.env, DATABASE_URL: this.shop.backofficeUrl },
      },
    );
  }

  async createGuest(): Promise<ApiClient> {
    const { token } = (await this.shop.api.post<GuestSession>('/auth/guest'))
      .body;
    return new ApiClient(this.shop.baseUrl, token);
  }

  /** The plus sign of `phone` is left unencoded, as in a hand-written URL. */
  async requestCode(phone: string): Promise<string> {
    await this.shop.api.post('/auth/request-code', { phone });
    const response = await fetch(
      `${this.shop.baseUrl}/dev/sms-messages?phone=${phone}`,
    );
    const { items } = (await response.json()) as { items: { text: string }[] };
    return /\d{6}/.exec(items[0]!.text)![0];
  }

  async signIn(phone: string): Promise<ApiClient> {
    const code = await this.requestCode(phone);
    const { token, user } = (
      await this.shop.api.post<SignInResult>('/auth/verify', { phone, code })
    ).body;
    return new ApiClient(this.shop.baseUrl, token, user.id);
  }

  async addToCart(
    client: ApiClient,
    productId: string,
    qty: number,
  ): Promise<unknown> {
    const operations = [{ id: randomUUID(), type: 'add', productId, qty }];
    return (await client.post('/cart/operations', { operations })).body;
  }

  async createOrderRequest(
    client: ApiClient,
    quoteRequest: object,
  ): Promise<object> {
    const { cartVersion, total } = (
      await client.post<Quote>('/checkout/quote', quoteRequest)
    ).body;
    return {
      ...quoteRequest,
      idempotencyKey: randomUUID(),
      cartVersion,
      expectedTotal: total,
    };
  }

  async payOrder({ invoice }: Order): Promise<void> {
    await fetch(`${this.shop.baseUrl}/dev/invoices/${invoice!.id}/pay`, {
      method: 'POST',
    });
  }
}
