export { default } from './ListSkeleton';
