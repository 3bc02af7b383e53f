import { withDatabase } from './connection';
import { getDatabaseUrl, runProgram } from './environment';
import { migrateDatabase } from './migrations';

await runProgram(async () => {
  const appliedNames = await withDatabase(getDatabaseUrl(), migrateDatabase);
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
