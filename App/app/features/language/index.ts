export { languageChosen } from './slice';
