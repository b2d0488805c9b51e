export function CycleCard() {
  return null;
}
