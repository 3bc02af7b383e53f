import type { FastifyReply } from 'fastify';

import {
  createPageSchema,
  productPageSchema,
  productQueryParamsSchema,
  suggestionQuerySchema,
  suggestionSchema,
} from '@avdar/domain';

import type { Feature } from '../../context';
import { parseProductQuery } from './queryParams';
import { searchProducts } from './results/searchProducts';
import { listSuggestions } from './suggestions/listSuggestions';

/** Fastify sends a buffer as it is, so the tests check these responses against their schemas. */
function sendJson(reply: FastifyReply, body: Buffer): void {
  reply.type('application/json; charset=utf-8').send(body);
}

export const registerSearchFeature: Feature = (api, { catalog }) => {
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
    (request, reply) =>
      sendJson(
        reply,
        searchProducts(catalog.getIndex(), parseProductQuery(request.query)),
      ),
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
    (request, reply) =>
      sendJson(reply, listSuggestions(catalog.getIndex(), request.query)),
  );
};
