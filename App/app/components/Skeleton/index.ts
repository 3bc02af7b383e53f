export { default } from './Skeleton';
