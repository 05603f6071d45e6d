export function VendorFormScreen(): null {
  return null;
}
