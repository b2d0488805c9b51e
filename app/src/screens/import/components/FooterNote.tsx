import { Text } from '@/components/Text';

/** Stands above a step's button, where it is seen without scrolling. */
export function FooterNote({ text }: { text: string }) {
  return (
    <Text
      role="status"
      variant="small"
      maxFontSizeMultiplier={1.5}
      className="text-center font-medium text-warning-soft-foreground"
    >
      {text}
    </Text>
  );
}
