export { orderStatusReceived } from './slice';
