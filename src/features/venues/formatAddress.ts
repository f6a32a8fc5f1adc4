/** Appends `town` unless it is already one of the comma-separated parts of `address`. */
export function formatAddress(address: string, town: string): string {
  const hasTown = address
    .split(',')
    .slice(1)
    .some((part) => part.trim().toLowerCase().startsWith(town.toLowerCase()));
  return hasTown ? address : `${address}, ${town}`;
}
