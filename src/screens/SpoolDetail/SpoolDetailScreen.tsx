export function SpoolDetailScreen(): null {
  return null;
}
