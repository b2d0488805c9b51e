import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ListSection } from '@/components/List';
import { ChoiceRow } from './ChoiceRow';

interface ReadingCardProps<Way> {
  question: string;
  label: string;
  /** What the column holds, such as "dates". */
  values: string;
  /** Whether the file's own values have answered the question. */
  settled: boolean;
  ways: readonly { way: Way; title: string; reading: string }[];
  chosen: Way | null;
  onChoose(way: Way): void;
}

/** Asks how a column is written, by what one of its values would mean each way. */
export function ReadingCard<Way extends string>({
  question,
  label,
  values,
  settled,
  ways,
  chosen,
  onChoose,
}: ReadingCardProps<Way>) {
  return (
    <Card
      title={question}
      caption={
        settled
          ? `Chosen to fit the other ${values} in the file`
          : `The ${values} in this file can be read in more than one way`
      }
    >
      <View role="radiogroup" aria-label={label}>
        <ListSection nested>
          {ways.map(({ way, title, reading }) => (
            <ChoiceRow
              key={way}
              title={title}
              description={reading}
              selected={way === chosen}
              onPress={() => onChoose(way)}
            />
          ))}
        </ListSection>
      </View>
    </Card>
  );
}
