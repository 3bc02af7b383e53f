import { sql } from 'kysely';
import * as z from 'zod';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';

export const registerAccountFeature: Feature = (
  api,
  { database, sessions },
) => {
  api.delete(
    '/me',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Delete the account and anonymise its orders',
        response: { 200: z.object({}) },
      },
    },
    async request => {
      await sql`SELECT delete_account(${getUserId(request)})`.execute(database);
      sessions.clearCache();
      return {};
    },
  );
};
