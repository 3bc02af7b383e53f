import {
  createPageSchema,
  pageQuerySchema,
  warrantySchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { getUserId } from '../../http/access';
import { listWarranties } from './warrantyQueries';

export const registerWarrantiesFeature: Feature = (api, { database }) => {
  api.get(
    '/warranties',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List the warranties of received items, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(warrantySchema) },
      },
    },
    request => listWarranties(database, getUserId(request), request.query),
  );
};
