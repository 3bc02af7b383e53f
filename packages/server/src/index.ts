export type { Api, ServerDependencies } from './context';
export { createServer } from './createServer';
export type { SmsSender } from './features/auth';
export { createDirectoryStorage } from './features/media';
export { createQpayClient } from './features/payments';
export { createLogger } from './infrastructure/logger';
export {
  closeOnSignal,
  logUnhandledRejections,
} from './infrastructure/shutdown';
export { parseSettings, type Settings } from './settings';
export { createBuiltWebsite } from './website/builtWebsite';
export type { Website } from './website/pages';
