import type { AddressInfo } from 'node:net';

import pretty from 'pino-pretty';

import {
  type Api,
  createDirectoryStorage,
  createLogger,
  createQpayClient,
  createServer,
  parseSettings,
  type ServerDependencies,
  type Website,
} from '@avdar/server';

import { registerDevConsole } from '../console';
import { registerDemoPictures } from '../demo';
import { type FakeQpay, startFakeQpay } from '../fakes/qpay';
import { SmsInbox } from '../fakes/smsInbox';

export interface DevServerOptions {
  /** Settings by their environment names. QPay and SMS settings are ignored: the stand-ins are always used. */
  environment: NodeJS.ProcessEnv;
  website: Website;
  /** Stand-ins to share with another replica; their creator closes them. */
  qpay?: FakeQpay;
  sms?: SmsInbox;
  dependencies?: Partial<ServerDependencies>;
}

export interface DevServer {
  app: Api;
  baseUrl: string;
  qpay: FakeQpay;
  sms: SmsInbox;
  close(): Promise<void>;
}

export function getStandInEnvironment(qpay: FakeQpay): NodeJS.ProcessEnv {
  return {
    // A required setting; any loopback stand-in keeps a stray request on this machine.
    SMS_GATEWAY_URL: qpay.credentials.baseUrl,
    QPAY_BASE_URL: qpay.credentials.baseUrl,
    QPAY_USERNAME: qpay.credentials.username,
    QPAY_PASSWORD: qpay.credentials.password,
    QPAY_INVOICE_CODE: qpay.credentials.invoiceCode,
  };
}

/** Starts the real server with the stand-ins passed in and the console at `/dev`. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<DevServer> {
  const { environment, website, sms = new SmsInbox() } = options;
  const qpay = options.qpay ?? (await startFakeQpay());
  const settings = parseSettings({
    ...environment,
    HOST: environment.HOST || '127.0.0.1',
    PUBLIC_URL: environment.PUBLIC_URL || 'http://localhost',
    ...getStandInEnvironment(qpay),
  });
  const app = await createServer({
    settings,
    website,
    logger: createLogger(
      environment.LOG_LEVEL || 'warn',
      pretty({ sync: true, ignore: 'pid,hostname' }),
    ),
    smsSender: sms,
    createPaymentGateway: database => createQpayClient(settings.qpay, database),
    mediaStorage: createDirectoryStorage(settings.mediaDirectory),
    ...options.dependencies,
  });
  await registerDevConsole(app, {
    sms,
    qpay,
    databaseUrl: settings.databaseUrl,
  });
  registerDemoPictures(app, settings.mediaDirectory);
  await app.listen({ host: settings.host, port: settings.port });

  // With PORT=0 the address is known only now.
  const baseUrl = `http://localhost:${(app.server.address() as AddressInfo).port}`;
  if (!environment.PUBLIC_URL) settings.publicUrl = baseUrl;

  return {
    app,
    baseUrl,
    qpay,
    sms,
    async close() {
      // A browser's paused video download would otherwise keep the server open.
      const closeTimer = setInterval(
        () => app.server.closeAllConnections(),
        100,
      );
      await app.close();
      clearInterval(closeTimer);
      if (!options.qpay) await qpay.close();
    },
  };
}
