import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { QpayRefusal } from './ledger';

export const FAKE_MERCHANT = {
  username: 'avdar',
  password: 'password',
  invoiceCode: 'AVDAR_INVOICE',
};

const TOKEN_LIFETIME_SECONDS = 24 * 3600;

/** Only the latest token is valid, as at QPay. */
export function registerAuthRoutes(app: FastifyInstance): void {
  let accessToken = randomUUID();

  app.addHook('preHandler', async ({ headers, routeOptions }) => {
    if (
      routeOptions.config.qpayOperation !== 'logIn' &&
      headers.authorization !== `Bearer ${accessToken}`
    ) {
      throw new QpayRefusal(401, 'NO_CREDENTIALS');
    }
  });

  app.post(
    '/v2/auth/token',
    { config: { qpayOperation: 'logIn' } },
    async ({ headers }) => {
      if (
        headers.authorization !==
        `Basic ${btoa(`${FAKE_MERCHANT.username}:${FAKE_MERCHANT.password}`)}`
      ) {
        throw new QpayRefusal(401, 'AUTHENTICATION_FAILED');
      }
      accessToken = randomUUID();
      const expiresAt = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
      return {
        token_type: 'bearer',
        access_token: accessToken,
        refresh_token: randomUUID(),
        expires_in: expiresAt,
        refresh_expires_in: expiresAt,
      };
    },
  );
}
