export { default } from './Chip';
