export { default } from './Sheet';
