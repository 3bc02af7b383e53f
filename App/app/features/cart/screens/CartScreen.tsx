export default function CartScreen(): null {
  return null;
}
