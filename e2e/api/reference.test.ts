import { readFile } from 'node:fs/promises';

import { afterAll, expect, test } from 'vitest';

import { renderPages } from '@avdar/dev/scripts/docs/pages';
import { startServerWithRouteTable } from '@avdar/dev/testing/routeTable';

import { listRequestFields } from './support/mutations';

const shop = await startServerWithRouteTable();
afterAll(() => shop.close());

test('the generated sections of the docs match the code', async () => {
  for (const { filePath, content } of await renderPages(shop)) {
    expect(
      await readFile(filePath, 'utf8'),
      `${filePath} is stale; run "npm run generate:docs"`,
    ).toBe(content);
  }
});

test('the OpenAPI document has the summary and access rule of every HTTP route', async () => {
  const { body } = await shop.api.get('/openapi.json');

  for (const { name, access } of shop.httpRoutes) {
    const [method, path] = name.replace(/:(\w+)/g, '{$1}').split(' ') as [
      string,
      string,
    ];
    expect(body).toHaveProperty(
      ['paths', `/api${path}`, method.toLowerCase()],
      expect.objectContaining({
        summary: expect.any(String),
        'x-access': access,
      }),
    );
  }
});

test('every string and array in a request body has a maximum length or a fixed form', () => {
  const unboundedFields = shop.apiRoutes.flatMap(({ name, body }) =>
    listRequestFields(body)
      .filter(
        ({ schema }) => schema.type === 'string' || schema.type === 'array',
      )
      .filter(
        ({ schema }) =>
          !['maxLength', 'maxItems', 'enum', 'const', 'format', 'pattern'].some(
            keyword => keyword in schema,
          ),
      )
      .map(({ path }) => `${name} ${path.join('.')}`),
  );

  expect(unboundedFields).toEqual([]);
});
