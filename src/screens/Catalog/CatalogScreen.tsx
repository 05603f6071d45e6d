export function CatalogScreen(): null {
  return null;
}
