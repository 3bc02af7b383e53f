export { default, type ListRowProps } from './ListRow';
