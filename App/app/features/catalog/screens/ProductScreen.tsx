export default function ProductScreen(): null {
  return null;
}
