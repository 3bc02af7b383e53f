export { default } from './QrCode';
