export { type ButtonProps, default } from './Button';
