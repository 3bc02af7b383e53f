export { default } from './TextLink';
