// PLACEHOLDER: the owner overwrites this file.
export function TokenDetailScreen() {
  return null;
}
