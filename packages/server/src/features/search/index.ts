import {
  createPageSchema,
  productPageSchema,
  productQueryParamsSchema,
  suggestionQuerySchema,
  suggestionSchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { batchResponseWrites } from '../../http/responseBatching';
import { sendSerializedJson } from '../../http/serializedJson';
import { parseProductQuery } from './queryParams';
import { searchProducts } from './results/searchProducts';
import { listSuggestions } from './suggestions/listSuggestions';

/** The handlers return nothing, since Fastify would await a returned reply at a cost to every request. */
export const registerSearchFeature: Feature = (api, { catalog }) => {
  batchResponseWrites(api);

  api.get(
    '/products',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Search or list products, with facets',
        description:
          'Filter by specification with `spec.<key>` (repeatable), and by numeric range with `minSpec.<key>` and `maxSpec.<key>`.',
        querystring: productQueryParamsSchema,
        response: { 200: productPageSchema },
      },
    },
    (request, reply) => {
      sendSerializedJson(
        reply,
        searchProducts(catalog.getIndex(), parseProductQuery(request.query)),
      );
    },
  );

  api.get(
    '/suggestions',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Suggest categories, brands, terms and products',
        querystring: suggestionQuerySchema,
        response: { 200: createPageSchema(suggestionSchema) },
      },
    },
    (request, reply) => {
      sendSerializedJson(
        reply,
        listSuggestions(catalog.getIndex(), request.query),
      );
    },
  );
};
