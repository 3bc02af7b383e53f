export { default } from './KeyboardShortcuts';
