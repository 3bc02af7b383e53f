import path from 'node:path';

import { migrateDatabase, runProgram, withDatabase } from '@avdar/database';
import { closeOnSignal, logUnhandledRejections } from '@avdar/server';

import { seedDemoData } from './demo';
import { ensureDatabaseExists, getDevDatabaseUrl } from './server/databases';
import { startDevServer } from './server/devServer';
import { createViteWebsite } from './server/viteWebsite';

await runProgram(async () => {
  const databaseUrl = getDevDatabaseUrl();
  const mediaDirectory = path.resolve(
    process.env.MEDIA_DIRECTORY || '.data/media',
  );

  await ensureDatabaseExists(databaseUrl);
  await withDatabase(databaseUrl, async database => {
    await migrateDatabase(database);
    if (
      await database
        .selectFrom('products')
        .select('id')
        .limit(1)
        .executeTakeFirst()
    )
      return;
    console.log('Creating the demo shop…');
    await seedDemoData({ database, mediaDirectory });
  });

  const server = await startDevServer({
    environment: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
    },
    website: createViteWebsite(),
  });
  logUnhandledRejections(server.app.log);
  closeOnSignal(server.close, server.app.log);
  console.log(`Shop:        ${server.baseUrl}`);
  console.log(`Dev console: ${server.baseUrl}/dev (SMS inbox, fake bank, POS)`);
});
