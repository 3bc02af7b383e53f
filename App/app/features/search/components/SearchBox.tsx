export default function SearchBox(): null {
  return null;
}
