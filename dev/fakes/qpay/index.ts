import type { Settings } from '@avdar/server';

export interface FakeQpay {
  credentials: Settings['qpay'];
  close(): Promise<void>;
}

export async function startFakeQpay(): Promise<FakeQpay> {
  return {
    credentials: {
      baseUrl: 'http://127.0.0.1/v2',
      username: 'avdar',
      password: 'password',
      invoiceCode: 'AVDAR_INVOICE',
    },
    async close() {},
  };
}
