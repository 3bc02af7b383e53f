export {
  useGetDeliveryZonesQuery,
  useGetProductQuery,
  useGetStoresQuery,
} from './api';
export { productOpened, selectRegion } from './slice';
export { sortStores } from './utils/storeStock';
