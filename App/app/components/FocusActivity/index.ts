export { default } from './FocusActivity';
