export { default as LanguageSection } from './components/LanguageSection';
