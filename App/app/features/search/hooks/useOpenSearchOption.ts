import { useCallback } from 'react';
import { StackActions } from '@react-navigation/native';

import { productOpened } from '@app/features/catalog';
import {
  navigationRef,
  type ScreenName,
  type ScreenParamList,
  useOpenTab,
} from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import { searchSubmitted } from '../slice';
import type { SearchOption } from './useSearchOptions';

/** Results open on top of these screens, so that Back returns to them. */
const BROWSING_SCREENS: unknown[] = [
  'Home',
  'Categories',
  'Category',
  'Search',
  'Product',
] satisfies ScreenName[];

// The site header is outside the tabs' stacks; the container's ref reaches the focused one.
function pushScreen<Name extends ScreenName>(
  name: Name,
  params: ScreenParamList[Name],
): void {
  navigationRef.dispatch(StackActions.push(name, params));
}

export function useOpenSearchOption(): (option: SearchOption) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();

  return useCallback(
    option => {
      if (option.type === 'product') {
        dispatch(productOpened(option.product));
        return pushScreen('Product', { productId: option.product.id });
      }
      dispatch(searchSubmitted(option.text));
      if (option.type === 'category')
        return pushScreen('Category', { categoryId: option.categoryId });

      const params =
        option.type === 'brand'
          ? { brand: option.brandId }
          : { q: option.text };
      if (BROWSING_SCREENS.includes(navigationRef.getCurrentRoute()?.name))
        pushScreen('Search', params);
      else openTab('Search', params);
    },
    [dispatch, openTab],
  );
}
