export { default } from './StaleDataNotice';
