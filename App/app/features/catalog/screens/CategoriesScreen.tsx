export default function CategoriesScreen(): null {
  return null;
}
