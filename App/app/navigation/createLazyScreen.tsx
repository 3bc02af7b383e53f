import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import LoadingScreen from './components/LoadingScreen';

export type LazyScreen<Props> = ((props: Props) => ReactNode) & {
  preload(): Promise<void>;
};

/**
 * Loads a screen's code on first use. `React.lazy` would suspend even after a preload,
 * and React then holds the fallback for 300 ms.
 */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let Screen: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    Screen ??= (await importScreen()).default;
  }

  function LoadedScreen(props: Props): ReactNode {
    const [isLoaded, setIsLoaded] = useState(Screen !== undefined);
    const [error, setError] = useState<Error>();
    useEffect(() => {
      if (!isLoaded) preload().then(() => setIsLoaded(true), setError);
    }, [isLoaded]);

    if (error) throw error;
    return Screen ? <Screen {...props} /> : <LoadingScreen />;
  }

  return Object.assign(LoadedScreen, { preload });
}
