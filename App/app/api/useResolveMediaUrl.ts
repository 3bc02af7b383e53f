import { useCallback } from 'react';

import { useServices } from '@app/services';

/** The API returns root-relative media URLs, which only a browser can resolve by itself. */
export function useResolveMediaUrl(): (url: string) => string {
  const { serverUrl } = useServices();
  return useCallback(
    url => (url.startsWith('/') ? serverUrl + url : url),
    [serverUrl],
  );
}
