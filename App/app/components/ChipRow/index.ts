export { default } from './ChipRow';
