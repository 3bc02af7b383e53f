import path from 'node:path';

import * as z from 'zod';

import { ConfigurationError } from '@avdar/database';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const countSchema = z.coerce.number().int().positive();
const listSchema = z
  .string()
  .transform(list => list.split(',').map(item => item.trim()))
  .default([]);

const addressRangeSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);
const hostSchema = z.union(
  [z.ipv4(), z.ipv6(), z.literal('localhost')],
  'must be an IP address or localhost',
);

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(),
    DATABASE_POOL_SIZE: countSchema.min(2).default(20),
    HOST: hostSchema.default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: httpUrlSchema,
    TRUSTED_PROXIES: listSchema.pipe(z.array(addressRangeSchema)),
    RATE_LIMIT_PER_MINUTE: countSchema.default(6000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
    MEDIA_DIRECTORY: z.string(),
    WEBSITE_DIRECTORY: z.string().default('App/dist/web'),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    FFPROBE_PATH: z.string().default('ffprobe'),
    QPAY_BASE_URL: httpUrlSchema,
    QPAY_USERNAME: z.string(),
    QPAY_PASSWORD: z.string(),
    QPAY_INVOICE_CODE: z.string(),
    SMS_GATEWAY_URL: httpUrlSchema,
    SMS_GATEWAY_TOKEN: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema,
  })
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    host: environment.HOST,
    port: environment.PORT,
    /** An origin, without a trailing slash. */
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    trustedProxies: environment.TRUSTED_PROXIES,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    logLevel: environment.LOG_LEVEL,
    mediaDirectory: path.resolve(environment.MEDIA_DIRECTORY),
    websiteDirectory: path.resolve(environment.WEBSITE_DIRECTORY),
    ffmpegPath: environment.FFMPEG_PATH,
    ffprobePath: environment.FFPROBE_PATH,
    qpay: {
      baseUrl: environment.QPAY_BASE_URL,
      username: environment.QPAY_USERNAME,
      password: environment.QPAY_PASSWORD,
      invoiceCode: environment.QPAY_INVOICE_CODE,
    },
    smsGateway: {
      url: environment.SMS_GATEWAY_URL,
      token: environment.SMS_GATEWAY_TOKEN,
    },
    appleTeamId: environment.APPLE_TEAM_ID,
    androidCertificateFingerprints:
      environment.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));
export type Settings = z.output<typeof settingsSchema>;

/** Throws a ConfigurationError that names every missing or invalid variable. An empty value counts as missing. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    { error: issue => (issue.input === undefined ? 'missing' : undefined) },
  );
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    issue => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new ConfigurationError(
    ['Correct these settings in the environment or .env:', ...lines].join('\n'),
  );
}
