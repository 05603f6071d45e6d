export function VendorDetailScreen(): null {
  return null;
}
