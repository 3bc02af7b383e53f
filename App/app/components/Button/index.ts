export { default, type ButtonProps } from './Button';
