export { default as WarrantyTerms } from './components/WarrantyTerms';
