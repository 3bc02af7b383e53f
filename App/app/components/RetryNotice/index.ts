export { default } from './RetryNotice';
