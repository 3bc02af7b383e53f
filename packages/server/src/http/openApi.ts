import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from '../context';

/** Derives the OpenAPI document from the schemas and access rules of the `/api` routes. */
export async function registerOpenApi(root: Api): Promise<void> {
  await root.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Avdar API', version: '1' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(document) {
      const access = document.route.config?.access;
      if (!access) return { url: document.url, schema: { hide: true } };
      const { url, schema } = jsonSchemaTransform(document);
      const security = {
        public: [],
        optional: [{}, { bearer: [] }],
        shopper: [{ bearer: [] }],
        customer: [{ bearer: [] }],
      }[access];
      return {
        url,
        schema: { ...schema, security, 'x-access': access } as typeof schema,
      };
    },
  });
  root.get('/api/openapi.json', () => root.swagger());
}
