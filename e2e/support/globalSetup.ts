import { runProgram } from '@avdar/database';
import { seedDemoData } from '@avdar/dev/demo/index';
import { buildDevWebsite } from '@avdar/dev/server/viteWebsite';
import { getChromiumLaunchOptions } from '@avdar/dev/testing/chromium';
import { createTestDatabase } from '@avdar/dev/testing/testDatabase';

import { DEMO_MEDIA_DIRECTORY, WEBSITE_DIRECTORY } from './directories';

/** Builds the website and seeds one demo database, which every worker copies. */
export default function prepareShop() {
  return runProgram(async () => {
    getChromiumLaunchOptions();
    const template = await createTestDatabase();
    try {
      await Promise.all([
        buildDevWebsite(WEBSITE_DIRECTORY),
        seedDemoData({
          database: template.database,
          mediaDirectory: DEMO_MEDIA_DIRECTORY,
        }),
      ]);
    } catch (error) {
      await template.drop();
      throw error;
    }
    await template.disconnect();
    process.env.TEST_TEMPLATE_DATABASE = template.databaseName;
    return template.drop;
  });
}
