export function DeleteAllSection() {
  return null;
}
