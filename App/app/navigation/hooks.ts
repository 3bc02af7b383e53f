import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

import { createTabAction } from './createTabAction';
import type { AppNavigation, TabRootName, TabStackParamList } from './types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that closes any modal and shows the first screen of a tab. */
export function useOpenTab(): <Name extends TabRootName>(
  name: Name,
  params?: TabStackParamList[Name],
) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (name, params) => navigation.dispatch(createTabAction(name, name, params)),
    [navigation],
  );
}
