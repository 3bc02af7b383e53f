import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { CAPITAL_PROVINCE_CODE, type ProductSummary } from '@avdar/domain';

interface CatalogState {
  /** The ISO code of the shopper's province. */
  region: string;
  /** What the list knew of the product opened last, which its page shows while loading. */
  openedProduct: ProductSummary | null;
}

declare module '@app/redux/types' {
  interface FeatureStates {
    catalog: CatalogState;
  }
}

const initialState: CatalogState = {
  region: CAPITAL_PROVINCE_CODE,
  openedProduct: null,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    regionSelected(state, action: PayloadAction<string>) {
      state.region = action.payload;
    },
    productOpened(state, action: PayloadAction<ProductSummary>) {
      state.openedProduct = action.payload;
    },
  },
  selectors: {
    selectRegion: state => state.region,
    selectOpenedProduct: (state, productId: string) =>
      state.openedProduct?.id === productId ? state.openedProduct : undefined,
  },
});

export const { productOpened, regionSelected } = catalogSlice.actions;
export const { selectOpenedProduct, selectRegion } = catalogSlice.selectors;
