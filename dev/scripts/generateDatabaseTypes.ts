import { writeFile } from 'node:fs/promises';

import { generate, PostgresDialect } from 'kysely-codegen';

import { runProgram } from '@avdar/database';

import { createTestDatabase } from '../testing/testDatabase';

const OUTPUT_FILE = new URL(
  '../../packages/database/src/schema.generated.ts',
  import.meta.url,
);

await runProgram(async () => {
  const { database, drop } = await createTestDatabase();
  try {
    const source = await generate({
      db: database.withoutPlugins(),
      dialect: new PostgresDialect(),
      camelCase: true,
      includePattern: 'public.*',
      // Mirrors the type parsers in packages/database/src/connection.ts.
      typeMapping: {
        int8: 'number',
        numeric: 'number',
        date: 'string',
        timestamptz: 'string',
      },
    });
    await writeFile(OUTPUT_FILE, source);
  } finally {
    await drop();
  }
});
