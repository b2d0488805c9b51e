export function SleepRow() {
  return null;
}
