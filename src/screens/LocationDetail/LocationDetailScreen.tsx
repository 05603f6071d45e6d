export function LocationDetailScreen(): null {
  return null;
}
