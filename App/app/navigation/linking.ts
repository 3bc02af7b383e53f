import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import { PAGE_PATHS } from '@avdar/domain';

import { MODAL_PARENTS, PARENT_SCREENS } from './parentScreens';
import type { RootParamList, ScreenName } from './types';

const APP_SCHEME = 'avdar://';
const SCREEN_PATHS: Record<ScreenName, string> = {
  ...PAGE_PATHS,
  NotFound: '/not-found',
};

type PartialNavigationState = PartialState<NavigationState>;

interface LinkedRoute {
  name: string;
  params?: Record<string, unknown>;
  path?: string;
  state?: PartialNavigationState;
}

// A screen has one URL in every tab, so URLs are parsed and built as if there were a single stack.
const flatConfig = {
  screens: {
    ...SCREEN_PATHS,
    ProductGallery: {
      path: SCREEN_PATHS.ProductGallery,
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

function pickPathParams(
  name: ScreenName,
  params: object = {},
): Record<string, unknown> {
  const segments = SCREEN_PATHS[name].split('/');
  return Object.fromEntries(
    Object.entries(params).filter(([key]) => segments.includes(`:${key}`)),
  );
}

/** Returns `route` on top of its ancestors. */
function listAncestry(route: LinkedRoute): LinkedRoute[] {
  const name = PARENT_SCREENS[route.name as ScreenName];
  return name
    ? [
        ...listAncestry({ name, params: pickPathParams(name, route.params) }),
        route,
      ]
    : [route];
}

export function parsePath(path: string): PartialNavigationState {
  const routes = listAncestry(parseRoute(path));
  const tab = {
    name: `${routes[0]!.name}Tab`,
    state: createStackState(
      routes.filter(({ name }) => !(name in MODAL_PARENTS)),
    ),
  };
  return createStackState([
    { name: 'Tabs', state: { routes: [tab] } },
    ...routes.filter(({ name }) => name in MODAL_PARENTS),
  ]);
}

function createStackState(routes: LinkedRoute[]): PartialNavigationState {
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
