export { default as ProductReviews } from './components/ProductReviews';
export { default as WriteReviewButton } from './components/WriteReviewButton';
