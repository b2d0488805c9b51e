export function PatternsCard() {
  return null;
}
