export default function ProductGalleryScreen(): null {
  return null;
}
