export { default } from './ProductRow';
