export { default, SIDEBAR_INSET } from './Sidebar';
