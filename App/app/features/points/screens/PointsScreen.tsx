export default function PointsScreen(): null {
  return null;
}
