import * as z from 'zod';

import type { ApiRoute } from '@avdar/dev/testing/routeTable';
import type { RouteRequest } from '@avdar/dev/testing/validRequests';
import { SPEC_PARAM_PREFIXES } from '@avdar/domain';

import {
  BAD_JSON_TIMES,
  BAD_JSON_VALUES,
  BAD_URL_VALUES,
  type FieldPath,
  listBoundaryValues,
  listFields,
  replaceJsonField,
} from './badValues';
import type { RawRequest } from './rawRequest';

/** One change to a valid request. URL values are already percent-encoded. */
export interface Mutation {
  params?: Record<string, string>;
  query?: Record<string, string>;
  field?: { path: FieldPath; json: string };
  headers?: Record<string, string>;
  body?: string;
}

const MAX_CURSOR_JSON_LENGTH = 300;
const UNDECLARED_QUERY_NAMES = ['__proto__', 'constructor', 'a%00', 'a[b][c]'];
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=b' };
const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

const AUTHORIZATION_MUTATIONS: Mutation[] = [
  '',
  'Bearer',
  'Bearer constructor',
  'Bearer \xff',
  'Basic YTpi',
].map(authorization => ({ headers: { authorization } }));

const BODY_MUTATIONS: Mutation[] = [
  ...['', '{', '{"a":"\0"}', '\ufeff{}', `"${'a'.repeat(300_000)}"`].map(
    body => ({ body }),
  ),
  ...[
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'constructor',
    ';',
  ].map(type => ({
    headers: { 'content-type': type },
    body: 'a=1',
  })),
];

export const MULTIPART_MUTATIONS: Mutation[] = [
  '',
  'no boundary',
  '--b--',
  '--b\r\nContent-Disposition',
  '--b\r\n\0: \0\r\n\r\n\r\n--b--',
  `--b\r\nX: ${'a'.repeat(100_000)}\r\n\r\n\r\n--b--`,
  `${FILE_PART}GIF89a truncated body`,
  `${FILE_PART}\r\n--b--`,
  `${FILE_PART}GIF89a damaged image\r\n--b--`,
  `${`${FILE_PART}GIF89a two files\r\n`.repeat(2)}--b--`,
  `${FILE_PART.replace('file', '__proto__')}a\r\n--b--`,
  `${'--b\r\nContent-Disposition: form-data; name="a"\r\n\r\n1\r\n'.repeat(1000)}--b--`,
  '--b\r\nContent-Disposition: form-data; name="file"\r\nContent-Type: application/json\r\n\r\n{\r\n--b--',
].map(body => ({ headers: MULTIPART_HEADERS, body }));

export function listRequestFields(
  schema?: z.ZodType,
): ReturnType<typeof listFields> {
  return schema ? listFields(z.toJSONSchema(schema, { io: 'input' })) : [];
}

function listUrlMutations(
  location: 'params' | 'query',
  schema?: z.ZodType,
): Mutation[] {
  return listRequestFields(schema).flatMap(
    ({ path: [name], schema: field }) => {
      // Only GET /products takes undeclared parameters.
      const specNames = field.additionalProperties
        ? Object.values(SPEC_PARAM_PREFIXES).flatMap(prefix =>
            ['', 'constructor', '__proto__'].map(key => prefix + key),
          )
        : [];
      return (name ? [name] : specNames).flatMap(key =>
        [
          ...BAD_URL_VALUES,
          ...listBoundaryValues(field).map(encodeURIComponent),
          `1&${key}=2`,
        ].map(value => ({
          [location]: { [key]: value },
        })),
      );
    },
  );
}

/** Derives the bad requests of `route` from its schemas. */
export function listMutations(route: ApiRoute): Mutation[] {
  const mutations = [
    ...listUrlMutations('params', route.params),
    ...listUrlMutations('query', route.querystring),
    ...listRequestFields(route.body).flatMap(({ path, schema }) =>
      [
        ...BAD_JSON_VALUES,
        ...listBoundaryValues(schema).map(value => JSON.stringify(value)),
      ].map(json => ({
        field: { path, json },
      })),
    ),
    {
      query: Object.fromEntries(
        UNDECLARED_QUERY_NAMES.map(name => [name, '1']),
      ),
    },
    ...(route.access === 'public' ? [] : AUTHORIZATION_MUTATIONS),
    ...(route.name.startsWith('GET') ? [] : BODY_MUTATIONS),
  ];
  // The variants of a union share fields.
  return [
    ...new Map(
      mutations.map(mutation => [JSON.stringify(mutation), mutation]),
    ).values(),
  ];
}

/** Replaces each component of a real cursor, and keeps its encoding valid. */
export function listCursorMutations(cursor: string): Mutation[] {
  const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  const values = [...BAD_JSON_VALUES, ...BAD_JSON_TIMES].filter(
    json => json.length <= MAX_CURSOR_JSON_LENGTH,
  );
  return [
    [],
    ...Object.keys(sortKey).map(key => [
      Array.isArray(sortKey) ? Number(key) : key,
    ]),
  ].flatMap(path =>
    values.map(json => ({
      query: {
        cursor: Buffer.from(replaceJsonField(sortKey, path, json)).toString(
          'base64url',
        ),
      },
    })),
  );
}

export function applyMutation(
  routeName: string,
  request: RouteRequest,
  token: string,
  mutation: Mutation,
): RawRequest {
  const [method, pattern] = routeName.split(' ') as [string, string];
  const path = pattern.replace(
    /:(\w+)/g,
    (_match, name: string) => mutation.params?.[name] ?? request.params![name]!,
  );
  const validQuery = Object.entries(request.query ?? {}).map(
    ([name, value]) => [name, encodeURIComponent(value)],
  );
  const query = Object.entries({
    ...Object.fromEntries(validQuery),
    ...mutation.query,
  });
  const { field } = mutation;
  return {
    method,
    path: `/api${path}?${query.map(entry => entry.join('=')).join('&')}`,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      ...mutation.headers,
    },
    body:
      mutation.body ??
      (field
        ? replaceJsonField(request.body, field.path, field.json)
        : JSON.stringify(request.body)),
  };
}
