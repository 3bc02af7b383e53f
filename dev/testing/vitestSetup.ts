import { runProgram } from '@avdar/database';

import { createTestDatabase } from './testDatabase';

/** Migrates one database, which every test file copies. */
export default function createTemplateDatabase(): Promise<() => Promise<void>> {
  return runProgram(async () => {
    const template = await createTestDatabase();
    await template.disconnect();
    process.env.TEST_TEMPLATE_DATABASE = template.databaseName;
    return template.drop;
  });
}
