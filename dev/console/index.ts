import { parse as parseQueryString } from 'node:querystring';

import type { Api } from '@avdar/server';

import type { FakeQpay } from '../fakes/qpay';
import type { SmsInbox } from '../fakes/smsInbox';
import { createAssetHandler } from './assets';
import { registerBankConsole } from './bank';
import { registerPosConsole } from './pos';
import { registerSmsConsole } from './sms';

interface ConsoleOptions {
  sms: SmsInbox;
  qpay: FakeQpay;
  databaseUrl: string;
}

export async function registerDevConsole(
  root: Api,
  { sms, qpay, databaseUrl }: ConsoleOptions,
): Promise<void> {
  await root.register(
    async (app: Api) => {
      app.addContentTypeParser(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        (_request, body, done) => done(null, parseQueryString(String(body))),
      );
      app.get(
        '/console.css',
        createAssetHandler(new URL('console.css', import.meta.url)),
      );
      registerSmsConsole(app, sms);
      registerBankConsole(app, { qpay });
      registerPosConsole(app, { databaseUrl });
    },
    { prefix: '/dev' },
  );
}
