export { default } from './RadioRow';
