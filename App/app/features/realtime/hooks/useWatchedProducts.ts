import { useEffect, useId } from 'react';
import { useDispatch } from 'react-redux';

import { keySchema } from '@avdar/domain';

import { watcherAdded, watcherRemoved } from '../slice';

/** While mounted, a change to these products' price or stock arrives as a `products_changed` event. */
export function useWatchedProducts(productIds: string[]): void {
  const dispatch = useDispatch();
  const id = useId();
  // Compared by value, so callers need not memoize the array.
  const serializedIds = JSON.stringify(productIds);

  useEffect(() => {
    // An id can come from a mistyped URL, and the server closes the socket on an invalid one.
    const validIds = (JSON.parse(serializedIds) as string[]).filter(
      productId => keySchema.safeParse(productId).success,
    );
    dispatch(watcherAdded({ id, productIds: validIds }));
    return () => void dispatch(watcherRemoved(id));
  }, [dispatch, id, serializedIds]);
}
