import { StackActions } from '@react-navigation/native';

import { productOpened } from '@app/features/catalog';
import { navigationRef, useOpenTab } from '@app/navigation';
import { useAppDispatch } from '@app/redux';

import { searchSubmitted } from '../slice';
import type { SearchOption } from './useSearchOptions';

export function useOpenSearchOption(): (option: SearchOption) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();

  // The site header is outside the tabs' stacks; the container's ref reaches the focused one.
  return option => {
    if (option.type === 'product') {
      dispatch(productOpened(option.product));
      navigationRef.dispatch(
        StackActions.push('Product', { productId: option.product.id }),
      );
      return;
    }
    dispatch(searchSubmitted(option.text));
    if (option.type === 'category') {
      navigationRef.dispatch(
        StackActions.push('Category', { categoryId: option.categoryId }),
      );
    } else {
      openTab(
        'Search',
        option.type === 'brand'
          ? { brand: option.brandId }
          : { q: option.text },
      );
    }
  };
}
