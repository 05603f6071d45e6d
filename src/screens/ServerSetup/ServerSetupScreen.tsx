export function ServerSetupScreen(): null {
  return null;
}
