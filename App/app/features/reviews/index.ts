export { default as ProductReviews } from './components/ProductReviews';
