export default function CheckoutScreen(): null {
  return null;
}
