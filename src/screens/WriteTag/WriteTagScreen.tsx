export function WriteTagScreen(): null {
  return null;
}
