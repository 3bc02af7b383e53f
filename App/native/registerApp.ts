import { type ReactNode, useState } from 'react';
import { AppRegistry } from 'react-native';

import type { Services } from '@app/services';

import { name as appName } from '../app.json';
import { createNativeServices, type LaunchProps } from './services';

/** Registers the root component that MainActivity.kt and SceneDelegate.swift start. */
export function registerApp(
  renderApp: (services: Services) => ReactNode,
): void {
  function Root(launchProps: LaunchProps): ReactNode {
    const [services] = useState(() => createNativeServices(launchProps));
    return renderApp(services);
  }
  AppRegistry.registerComponent(appName, () => Root);
}
