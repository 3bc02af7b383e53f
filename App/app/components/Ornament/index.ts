export { default } from './Ornament';
