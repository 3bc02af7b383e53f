import type { Command } from 'commander';

import { parseUuidArgument } from './arguments';
import {
  type CommandContext,
  createAction,
  createNotFoundError,
} from './context';

const TABLE_BY_ENTITY = { Post: 'posts', Review: 'reviews' } as const;

/** Registers `hide-<entity>` and `unhide-<entity>`. */
export function registerVisibilityCommands(
  program: Command,
  context: CommandContext,
  entityName: keyof typeof TABLE_BY_ENTITY,
): void {
  const noun = entityName.toLowerCase();
  for (const hidden of [true, false]) {
    program
      .command(`${hidden ? 'hide' : 'unhide'}-${noun}`)
      .description(
        hidden ? `hide a ${noun} from shoppers` : `show a hidden ${noun} again`,
      )
      .argument('<id>', `${noun} id`, parseUuidArgument)
      .action(
        createAction(context, async (database, id: string) => {
          await database
            .updateTable(TABLE_BY_ENTITY[entityName])
            .set({ hidden })
            .where('id', '=', id)
            .returning('id')
            .executeTakeFirstOrThrow(() => createNotFoundError(entityName, id));
          return [`${entityName} ${id} is ${hidden ? 'hidden' : 'visible'}.`];
        }),
      );
  }
}
