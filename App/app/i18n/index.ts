export * from './hooks';
export { i18n, resolveLanguage } from './i18n';
