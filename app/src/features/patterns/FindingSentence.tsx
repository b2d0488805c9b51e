import { Text, type TextProps } from '@/components/Text';
import type { Finding } from '@/domain/patterns/patterns';
import { findingText } from '@/domain/patterns/wording';

const AVERAGE = /(\d\.\d)(?= \()/;

/** The finding in words, with its two averages in bold. */
export function FindingSentence({ finding, ...props }: TextProps & { finding: Finding }) {
  const parts = findingText(finding).split(AVERAGE);
  return (
    <Text {...props}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} className="font-bold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
