export function CycleRow() {
  return null;
}
