export default function ProfileScreen(): null {
  return null;
}
