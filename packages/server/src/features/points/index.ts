import { pageQuerySchema, pointsPageSchema } from '@avdar/domain';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';
import { getPointsPage } from './pointsQueries';

export const registerPointsFeature: Feature = (api, { database }) => {
  api.get(
    '/points',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Get the points balance and its history, newest first',
        querystring: pageQuerySchema,
        response: { 200: pointsPageSchema },
      },
    },
    request => getPointsPage(database, getUserId(request), request.query),
  );
};
