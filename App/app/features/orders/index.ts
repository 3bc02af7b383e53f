export {
  cacheReturnedOrder,
  ordersApi,
  type TimedOrder,
  useGetOrderQuery,
} from './api';
export { default as FulfilmentSection } from './components/FulfilmentSection';
export { default as OrderBoundary } from './components/OrderBoundary';
export { default as OrderLineRow } from './components/OrderLineRow';
export { default as OrderLines } from './components/OrderLines';
export { default as OrderTotals } from './components/OrderTotals';
export { default as RefundNotices } from './components/RefundNotices';
export { default as UnpaidOrderNotice } from './components/UnpaidOrderNotice';
export { openOrder } from './openOrder';
