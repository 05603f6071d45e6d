export function FilamentFormScreen(): null {
  return null;
}
