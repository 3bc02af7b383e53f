export { default } from './ListSection';
