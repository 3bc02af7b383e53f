export default function OrderLookupScreen(): null {
  return null;
}
