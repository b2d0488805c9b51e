export function LabelReader(_props: {
  onRead(label: { name: string; brand: string | null }): void;
}) {
  return null;
}
