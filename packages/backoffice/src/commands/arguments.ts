import { InvalidArgumentError, Option } from 'commander';
import * as z from 'zod';

import {
  orderNumberSchema,
  parseMoney,
  phoneSchema,
  uuidSchema,
} from '@avdar/domain';

const DEFAULT_ROW_LIMIT = 50;
const MAX_ROW_LIMIT = 10_000;

export function parseIntegerArgument(text: string): number {
  const value = parseMoney(text);
  if (value === null)
    throw new InvalidArgumentError('Expected a whole number.');
  return value;
}

function createArgumentParser(
  schema: z.ZodType<string>,
): (text: string) => string {
  return text => {
    const result = schema.safeParse(text.trim());
    if (!result.success)
      throw new InvalidArgumentError(result.error.issues[0]!.message);
    return result.data;
  };
}

export const parseUuidArgument = createArgumentParser(uuidSchema);
export const parsePhoneArgument = createArgumentParser(phoneSchema);
export const parseOrderNumberArgument = createArgumentParser(orderNumberSchema);
export const parseTextArgument = createArgumentParser(
  z.string().min(1, 'It must not be blank.'),
);

export function createLimitOption(): Option {
  return new Option('--limit <count>', 'maximum number of rows')
    .default(DEFAULT_ROW_LIMIT)
    .argParser(text => {
      const limit = parseIntegerArgument(text);
      if (limit < 1 || limit > MAX_ROW_LIMIT)
        throw new InvalidArgumentError(`Expected 1 to ${MAX_ROW_LIMIT}.`);
      return limit;
    });
}

export interface StoreOptions {
  store: string;
}

export function createStoreOption(): Option {
  return new Option(
    '--store <id>',
    'store of this terminal',
  ).makeOptionMandatory();
}
