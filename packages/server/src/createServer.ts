import { randomUUID } from 'node:crypto';

import Fastify, { LogController } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import {
  ConfigurationError,
  createDatabase,
  listPendingMigrations,
} from '@avdar/database';

import type { Api, ServerContext, ServerDependencies } from './context';
import { FEATURES } from './features';
import { createSessionStore } from './features/auth';
import { startCatalog } from './features/catalog';
import { ignoreAbsentValues } from './http/absentValues';
import { registerAccessControl } from './http/access';
import { sendClientError } from './http/clientError';
import { registerClientRateLimit } from './http/clientRateLimit';
import { rejectUnknownRoute, sendError } from './http/errorHandler';
import { registerOpenApi } from './http/openApi';
import { registerRequestLog } from './http/requestLog';
import { registerResponseHeaders } from './http/responseHeaders';
import { startChangeListener } from './infrastructure/changeListener';
import { createDatabaseConnections } from './infrastructure/databaseConnections';
import { createJobQueue } from './infrastructure/jobQueue';
import { createRateLimiter } from './infrastructure/rateLimiter';
import { registerConnectionDraining } from './infrastructure/shutdown';
import { registerAppLinks } from './website/appLinks';
import { registerPages } from './website/pages';
import { registerProductImages } from './website/productImages';

// Holds the largest batch of cart operations, with the longest product ids.
const MAX_BODY_BYTES = 256 * 1024;
// A 100-character Cyrillic id takes 600 characters when percent-encoded.
const MAX_PATH_PARAMETER_LENGTH = 1000;
// Long enough for a 100 MB upload at 1 Mbit/s.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
// A staff transaction left open must not block every pooled connection.
const LOCK_TIMEOUT_MS = 10_000;

/** Builds a server that is ready to listen. `close()` drains requests and jobs, then disconnects. */
export async function createServer({
  createPaymentGateway,
  website,
  ...dependencies
}: ServerDependencies): Promise<Api> {
  const { settings, logger } = dependencies;
  const connections = createDatabaseConnections(settings.databaseUrl);
  const pool = connections.createPool({
    max: settings.databasePoolSize,
    lock_timeout: LOCK_TIMEOUT_MS,
    // Reconnecting discards prepared statements and PL/pgSQL plans.
    idleTimeoutMillis: 10 * 60_000,
  });
  const database = createDatabase(pool);
  const [pendingMigration] = await listPendingMigrations(database);
  if (pendingMigration) {
    await pool.end();
    throw new ConfigurationError(
      `The database lacks migration ${pendingMigration}. Run "npm run migrate".`,
    );
  }

  const changes = await startChangeListener(connections, logger);
  const jobs = createJobQueue(connections, logger);
  const catalog = await startCatalog({ database, changes, logger });

  const root = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: {
      maxParamLength: MAX_PATH_PARAMETER_LENGTH,
      ignoreTrailingSlash: true,
    },
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  root.setValidatorCompiler(validatorCompiler);
  root.setSerializerCompiler(serializerCompiler);
  root.setErrorHandler(sendError);
  root.setNotFoundHandler(rejectUnknownRoute);
  // Fastify runs onClose hooks in reverse, so those of the features run before this one.
  root.addHook('onClose', async () => {
    await jobs.stop();
    await changes.stop();
    await catalog.stop();
    await pool.end();
  });
  registerConnectionDraining(root);
  registerResponseHeaders(root);
  registerRequestLog(root);
  ignoreAbsentValues(root);
  registerAppLinks(root, settings);
  await registerOpenApi(root);
  await registerProductImages(root, settings.mediaDirectory);

  const context: ServerContext = {
    ...dependencies,
    database,
    pool,
    changes,
    jobs,
    catalog,
    root,
    sessions: createSessionStore(database, changes),
    paymentGateway: createPaymentGateway(database),
    createRateLimiter: limit => createRateLimiter(pool, limit),
    pages: await registerPages(root, website),
  };
  await root.register(
    async (api: Api) => {
      await registerClientRateLimit(api, settings.rateLimitPerMinute);
      registerAccessControl(api, context.sessions);
      for (const registerFeature of FEATURES) {
        // A scope per feature keeps its plugins' hooks off the other routes.
        await api.register(async (scope: Api) =>
          registerFeature(scope, context),
        );
      }
    },
    { prefix: '/api' },
  );
  await jobs.start();
  return root;
}
