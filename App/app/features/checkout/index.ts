export { orderConfirmed } from './slice';
