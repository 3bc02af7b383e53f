import type { Facets } from '@avdar/domain';

import type { ListingControl } from '../../utils/listingParams';

export interface FilterProps extends ListingControl {
  /** Undefined until the first results arrive. */
  facets: Facets | undefined;
  categoryId: string | undefined;
}
