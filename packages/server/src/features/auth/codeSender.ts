import pTimeout from 'p-timeout';

import { SIGN_IN_CODE_LIFETIME_SECONDS } from '@avdar/domain';

import type { ServerContext } from '../../context';
import { scaleClientLimit } from '../../http/clientRateLimit';
import { ApiError } from '../../http/errors';
import { generateCode, storeCode } from './signInCodes';

export const PHONE_LIMITS = [
  { name: 'codes_per_phone', maxCount: 5, windowSeconds: 15 * 60 },
  { name: 'daily_codes_per_phone', maxCount: 20, windowSeconds: 24 * 3600 },
];
export const HOURLY_CODES_PER_CLIENT = { fraction: 1 / 10, minCount: 30 };
const MAX_REQUEST_WAIT_MS = 5000;

interface CodeSender {
  sendCode(phone: string, clientKey: string): Promise<void>;
  /** A successful sign-in proves that the codes reached their owner. */
  resetPhoneLimits(phone: string): Promise<void>;
}

export function createCodeSender({
  createRateLimiter,
  database,
  logger,
  settings,
  smsSender,
}: ServerContext): CodeSender {
  const phoneLimiters = PHONE_LIMITS.map(createRateLimiter);
  const clientLimiter = createRateLimiter({
    name: 'codes_per_client',
    maxCount: scaleClientLimit(
      settings.rateLimitPerMinute,
      HOURLY_CODES_PER_CLIENT,
    ),
    windowSeconds: 3600,
  });

  async function countMessage(phone: string, clientKey: string): Promise<void> {
    await clientLimiter.consume(clientKey);
    for (const limiter of phoneLimiters) await limiter.consume(phone);
  }

  return {
    async sendCode(phone, clientKey) {
      await countMessage(phone, clientKey);

      const code = generateCode();
      // At most 70 characters, the size of one Cyrillic SMS.
      const acceptance = smsSender.send(
        phone,
        `Avdar код: ${code}. ${SIGN_IN_CODE_LIFETIME_SECONDS / 60} минут хүчинтэй. Бусдад бүү дамжуул.`,
      );
      try {
        await pTimeout(acceptance, { milliseconds: MAX_REQUEST_WAIT_MS });
      } catch (error) {
        logger.warn({ err: error }, 'SMS gateway failed');
        // No code is stored, so retries during an outage neither add guesses nor lock the customer out.
        await clientLimiter.decrementCount(clientKey);
        for (const limiter of phoneLimiters)
          await limiter.decrementCount(phone);
        // A message that a slow gateway accepts after all is billed, so it counts towards the next request's limit.
        acceptance.then(() => countMessage(phone, clientKey)).catch(() => {});
        throw new ApiError(
          'SMS_UNAVAILABLE',
          'the SMS gateway did not accept the message',
        );
      }
      await storeCode(database, phone, code);
    },
    async resetPhoneLimits(phone) {
      for (const limiter of phoneLimiters) await limiter.reset(phone);
    },
  };
}
