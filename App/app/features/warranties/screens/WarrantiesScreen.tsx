export default function WarrantiesScreen(): null {
  return null;
}
