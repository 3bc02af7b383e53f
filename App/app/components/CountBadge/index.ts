export { default } from './CountBadge';
