export function LockRow() {
  return null;
}
