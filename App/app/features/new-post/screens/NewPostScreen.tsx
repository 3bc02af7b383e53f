export default function NewPostScreen(): null {
  return null;
}
