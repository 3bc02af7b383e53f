import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance, RouteOptions } from 'fastify';
import type * as z from 'zod';

import type { AccessRule } from '@avdar/domain';

import { PICTURE_URL_PREFIX } from '../demo/pictures/pictureName';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './testServer';

export interface ApiRoute {
  /** The method and the path pattern below `/api`, such as `GET /orders/:id`. */
  name: string;
  access: AccessRule;
  summary?: string;
  params?: z.ZodType;
  querystring?: z.ZodType;
  body?: z.ZodType;
  response?: { 200: z.ZodType };
}

export interface RouteTable {
  apiRoutes: ApiRoute[];
  /** `apiRoutes` without the WebSocket. */
  httpRoutes: ApiRoute[];
  /** The method and full path pattern of each route that has no access rule, apart from those of dev/. */
  otherRouteNames: string[];
}

function isDevRoute(url: string): boolean {
  return /^\/dev(\/|$)/.test(url) || url.startsWith(PICTURE_URL_PREFIX);
}

function createRouteTable(routes: RouteOptions[]): RouteTable {
  const table: RouteTable = {
    apiRoutes: [],
    httpRoutes: [],
    otherRouteNames: [],
  };
  for (const { method: methods, url, config, schema, websocket } of routes) {
    for (const method of [methods].flat()) {
      // Fastify derives each HEAD route from a GET route.
      if (method === 'HEAD' || isDevRoute(url)) continue;
      if (config?.access) {
        const route = {
          ...(schema as Partial<ApiRoute>),
          name: `${method} ${url.replace(/^\/api/, '')}`,
          access: config.access,
        };
        table.apiRoutes.push(route);
        if (!websocket) table.httpRoutes.push(route);
      } else {
        table.otherRouteNames.push(`${method} ${url}`);
      }
    }
  }
  return table;
}

/** Starts a test server and records every route that it registers, including those that OpenAPI omits. */
export async function startServerWithRouteTable(
  options?: TestServerOptions,
): Promise<TestServer & RouteTable> {
  const routesByServer = new Map<unknown, RouteOptions[]>();
  function recordRoutes(message: unknown): void {
    const { fastify } = message as { fastify: FastifyInstance };
    const routes: RouteOptions[] = [];
    routesByServer.set(fastify.server, routes);
    fastify.addHook('onRoute', route => void routes.push(route));
  }

  subscribe('fastify.initialization', recordRoutes);
  const shop = await startTestServer(options).finally(() =>
    unsubscribe('fastify.initialization', recordRoutes),
  );
  return { ...shop, ...createRouteTable(routesByServer.get(shop.app.server)!) };
}
