import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import { MODAL_PATHS, SCREEN_PATHS } from './paths';
import type { RootParamList, ScreenName } from './types';

const APP_SCHEME = 'avdar://';

type State = PartialState<NavigationState>;

interface LinkedRoute {
  name: string;
  params?: Record<string, unknown>;
  path?: string;
  state?: State;
}

// A screen has one URL in every tab, so URLs are parsed and built as if there were a single stack.
const flatConfig = {
  screens: {
    ...Object.fromEntries(
      Object.entries(SCREEN_PATHS).map(([name, { path }]) => [name, path]),
    ),
    ProductGallery: {
      path: MODAL_PATHS.ProductGallery.path,
      parse: {
        index: (text: string) => Math.max(Number.parseInt(text, 10) || 0, 0),
      },
    },
  },
};

function parseRoute(path: string): LinkedRoute {
  const state = getStateFromPath(path, flatConfig);
  const route = state && (findFocusedRoute(state) as LinkedRoute | undefined);
  return route
    ? { name: route.name, params: route.params }
    : { name: 'NotFound', path };
}

/** Returns `route` on top of its ancestors, each with the params that its own path names. */
function listAncestry(route: LinkedRoute): LinkedRoute[] {
  const { parent } = SCREEN_PATHS[route.name as ScreenName];
  if (!parent) return [route];
  const segments = SCREEN_PATHS[parent].path.split('/');
  const params = Object.fromEntries(
    Object.entries(route.params ?? {}).filter(([key]) =>
      segments.includes(`:${key}`),
    ),
  );
  return [...listAncestry({ name: parent, params }), route];
}

export function parsePath(path: string): State {
  const routes = listAncestry(parseRoute(path));
  const tab = {
    name: `${routes[0]!.name}Tab`,
    state: createStackState(
      routes.filter(({ name }) => !(name in MODAL_PATHS)),
    ),
  };
  return createStackState([
    { name: 'Tabs', state: { routes: [tab] } },
    ...routes.filter(({ name }) => name in MODAL_PATHS),
  ]);
}

function createStackState(routes: LinkedRoute[]): State {
  return { index: routes.length - 1, routes };
}

/** A navigator that has not rendered yet has no state: its params or its name give the screen. */
function resolveScreen({ name, params, path }: LinkedRoute): LinkedRoute {
  if (name in SCREEN_PATHS) return { name, params, path };
  if (typeof params?.screen === 'string') {
    return resolveScreen({
      name: params.screen,
      params: params.params as LinkedRoute['params'],
    });
  }
  return { name: name === 'Tabs' ? 'Home' : name.replace(/Tab$/, '') };
}

export function formatPath(
  state: Parameters<typeof getPathFromState>[0],
): string {
  const {
    name,
    params = {},
    path,
  } = resolveScreen(findFocusedRoute(state) as LinkedRoute);
  if (name === 'NotFound' && path) return path;
  const definedParams = Object.entries(params).filter(
    ([, value]) => value !== undefined,
  );
  return getPathFromState(
    { routes: [{ name, params: Object.fromEntries(definedParams) }] },
    flatConfig,
  );
}

export function createLinking(
  serverUrl: string,
): LinkingOptions<RootParamList> {
  return {
    prefixes: [APP_SCHEME, serverUrl],
    // The bare scheme only brings the app forward, as when a bank app returns to the payment.
    filter: url => url !== APP_SCHEME,
    getStateFromPath: parsePath,
    getPathFromState: formatPath,
  };
}
