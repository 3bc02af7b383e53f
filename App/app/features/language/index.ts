export { default as LanguageButton } from './components/LanguageButton';
export { default as LanguageSection } from './components/LanguageSection';
