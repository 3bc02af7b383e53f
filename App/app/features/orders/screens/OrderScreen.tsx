export default function OrderScreen(): null {
  return null;
}
