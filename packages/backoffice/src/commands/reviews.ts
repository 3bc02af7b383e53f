import type { Command } from 'commander';

import type { Database } from '@avdar/database';

import { formatList, formatTime } from '../terminal/format';
import { createLimitOption } from './arguments';
import { type CommandContext, createAction } from './context';
import { registerVisibilityCommands } from './visibility';

interface ReviewFilter {
  product?: string;
  hidden?: boolean;
  limit: number;
}

async function listReviews(
  database: Database,
  { product, hidden = false, limit }: ReviewFilter,
): Promise<string[]> {
  const reviews = await database
    .selectFrom('reviews')
    .select(['id', 'createdAt', 'productId', 'stars', 'text'])
    .where(({ and }) => and({ productId: product, hidden }))
    .orderBy('createdAt', 'desc')
    .limit(limit + 1)
    .execute();
  const rows = reviews.map(review => ({
    Id: review.id,
    Created: formatTime(review.createdAt),
    Product: review.productId,
    Stars: review.stars,
    Text: review.text,
  }));
  return formatList(rows, limit, 'No reviews match.');
}

export function registerReviewCommands(
  program: Command,
  context: CommandContext,
): void {
  program.commandsGroup('Moderation:');
  program
    .command('list-reviews')
    .description('list visible reviews, newest first')
    .option('--product <id>', 'only reviews of this product')
    .option('--hidden', 'list hidden reviews instead')
    .addOption(createLimitOption())
    .action(createAction(context, listReviews));
  registerVisibilityCommands(program, context, 'Review');
}
