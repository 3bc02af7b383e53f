import { StackActions, useLinkProps } from '@react-navigation/native';

import type { ScreenName, ScreenParamList } from '@app/navigation';
import { formatPath } from '@app/navigation/linking';

type ScreenLink = ReturnType<typeof useLinkProps>;

/** Returns the props that make a `Touchable` push a screen. On the website it becomes an anchor. */
export function useScreenLink<Name extends ScreenName>(
  name: Name,
  params?: ScreenParamList[Name],
): ScreenLink {
  return useLinkProps({
    action: StackActions.push(name, params),
    href: formatPath({ routes: [{ name, params }] }),
  });
}
