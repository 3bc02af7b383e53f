export default function CategoryScreen(): null {
  return null;
}
