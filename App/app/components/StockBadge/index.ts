export { default } from './StockBadge';
