export { default } from './RatingStars';
