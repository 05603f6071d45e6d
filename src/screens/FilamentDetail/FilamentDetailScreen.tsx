export function FilamentDetailScreen(): null {
  return null;
}
