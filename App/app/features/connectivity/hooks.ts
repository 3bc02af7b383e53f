import { useAppSelector } from '@app/redux';
import type { Connection } from '@app/services';

import { selectConnection, selectIsOnline } from './slice';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useConnection(): Connection {
  return useAppSelector(selectConnection);
}
