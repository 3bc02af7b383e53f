import { runProgram } from '@avdar/database';

import { createServer } from './createServer';
import { createSmsGatewayClient } from './features/auth';
import { createDirectoryStorage } from './features/media';
import { createQpayClient } from './features/payments';
import { createLogger, logUnhandledRejections } from './infrastructure/logger';
import { closeOnSignal } from './infrastructure/shutdown';
import { parseSettings } from './settings';
import { createBuiltWebsite } from './website/builtWebsite';

await runProgram(async () => {
  const settings = parseSettings(process.env);
  const server = await createServer({
    settings,
    logger: createLogger(settings.logLevel),
    smsSender: createSmsGatewayClient(settings.smsGateway),
    createPaymentGateway: database => createQpayClient(settings.qpay, database),
    mediaStorage: createDirectoryStorage(settings.mediaDirectory),
    website: createBuiltWebsite(settings.websiteDirectory),
  });
  logUnhandledRejections(server.log);
  closeOnSignal(() => server.close(), server.log);
  await server.listen({ host: settings.host, port: settings.port });
});
