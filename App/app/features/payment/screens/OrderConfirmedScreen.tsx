export default function OrderConfirmedScreen(): null {
  return null;
}
