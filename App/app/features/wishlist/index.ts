export { default as WishlistButton } from './components/WishlistButton';
