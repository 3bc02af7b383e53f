export { default, type PagedQuery } from './PagedList';
