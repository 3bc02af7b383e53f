export { default } from './QueryBoundary';
