export { checkoutCompleted } from './slice';
