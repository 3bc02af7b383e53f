import type { Command } from 'commander';

import type { Database } from '@avdar/database';

import { formatList, formatTime } from '../terminal/format';
import { createLimitOption, parseUuidArgument } from './arguments';
import { type CommandContext, CommandError, createAction } from './context';
import { registerVisibilityCommands } from './visibility';

async function listReports(
  database: Database,
  { limit }: { limit: number },
): Promise<string[]> {
  const posts = await database
    .selectFrom('reportedPosts')
    .selectAll()
    .orderBy('reportCount', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .limit(limit + 1)
    .execute();
  const rows = posts.map(post => ({
    Post: post.postId,
    Reports: post.reportCount,
    Reasons: post.reasons,
    'Last report': formatTime(post.lastReportedAt),
    Author: post.authorName,
    Caption: post.caption,
  }));
  return formatList(rows, limit, 'No reported posts await review.');
}

async function dismissReports(
  database: Database,
  postId: string,
): Promise<string[]> {
  await database
    .updateTable('postReports')
    .set({ dismissed: true })
    .where('postId', '=', postId)
    .returning('postId')
    .executeTakeFirstOrThrow(
      () => new CommandError(`Post ${postId} has no reports.`),
    );
  return [`The reports of post ${postId} are dismissed.`];
}

export function registerPostCommands(
  program: Command,
  context: CommandContext,
): void {
  program.commandsGroup('Moderation:');
  program
    .command('list-reports')
    .description('list reported posts, most reported first')
    .addOption(createLimitOption())
    .action(createAction(context, listReports));
  program
    .command('dismiss-reports')
    .description('keep a reported post and remove it from the list')
    .argument('<post-id>', 'post id', parseUuidArgument)
    .action(createAction(context, dismissReports));
  registerVisibilityCommands(program, context, 'Post');
}
