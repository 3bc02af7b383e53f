import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import type { Database } from '@avdar/database';

import type { SessionStore, SmsSender } from './features/auth';
import type { Catalog } from './features/catalog';
import type { MediaStorage } from './features/media';
import type { PaymentGateway } from './features/payments';
import type { ChangeListener } from './infrastructure/changeListener';
import type { JobQueue } from './infrastructure/jobQueue';
import type { RateLimit, RateLimiter } from './infrastructure/rateLimiter';
import type { Settings } from './settings';
import type { Pages, Website } from './website/pages';

/** Everything that touches the outside world; each entry point passes its own. */
export interface ServerDependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  smsSender: SmsSender;
  /** Takes the database because all replicas share one QPay token. */
  createPaymentGateway(database: Database): PaymentGateway;
  mediaStorage: MediaStorage;
  website: Website;
}

export interface ServerContext extends Omit<
  ServerDependencies,
  'createPaymentGateway' | 'website'
> {
  database: Database;
  /** The pool under `database`, for named prepared statements on hot paths. */
  pool: Pool;
  changes: ChangeListener;
  jobs: JobQueue;
  sessions: SessionStore;
  catalog: Catalog;
  paymentGateway: PaymentGateway;
  createRateLimiter(limit: RateLimit): RateLimiter;
  /** For routes outside `/api`. */
  root: Api;
  pages: Pages;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Registers a feature's routes under `/api`, and its jobs. */
export type Feature = (
  api: Api,
  context: ServerContext,
) => void | Promise<void>;
