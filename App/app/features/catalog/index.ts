export {
  useGetDeliveryZonesQuery,
  useGetProductQuery,
  useGetStoresQuery,
} from './api';
export { productOpened, regionSelected, selectRegion } from './slice';
export { sortStores } from './utils/storeStock';
