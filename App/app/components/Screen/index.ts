export { default } from './Screen';
