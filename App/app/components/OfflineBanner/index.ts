export { default } from './OfflineBanner';
