import { writeFile } from 'node:fs/promises';

import { runProgram } from '@avdar/database';

import { startServerWithRouteTable } from '../testing/routeTable';
import { renderPages } from './docs/pages';

await runProgram(async () => {
  const shop = await startServerWithRouteTable();
  try {
    for (const { filePath, content } of await renderPages(shop))
      await writeFile(filePath, content);
  } finally {
    await shop.close();
  }
});
