export function SpoolFormScreen(): null {
  return null;
}
