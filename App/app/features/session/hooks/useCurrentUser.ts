import type { User } from '@avdar/domain';

import { useAppSelector } from '@app/redux';

import { selectCurrentUser } from '../slice';

/** Null for a guest. */
export function useCurrentUser(): User | null {
  return useAppSelector(selectCurrentUser);
}
