export default function FeedScreen(): null {
  return null;
}
