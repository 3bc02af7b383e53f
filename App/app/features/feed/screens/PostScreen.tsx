export default function PostScreen(): null {
  return null;
}
