export default function WishlistScreen(): null {
  return null;
}
