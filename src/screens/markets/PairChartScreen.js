// PLACEHOLDER: the owner overwrites this file.
export function PairChartScreen() {
  return null;
}
