export default function OrdersScreen(): null {
  return null;
}
