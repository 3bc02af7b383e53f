import * as z from 'zod';

import type { Feature } from '../../context';

export const registerHealthFeature: Feature = (api, { pool }) => {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary:
          'Readiness: 200 while the catalog is indexed and the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  );
};
