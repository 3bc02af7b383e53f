export { default } from './ErrorState';
