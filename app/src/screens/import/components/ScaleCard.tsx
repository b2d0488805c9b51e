import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ListSection } from '@/components/List';
import { scaleName } from '@/domain/csv/scores';
import type { StepProps } from '../hooks/useCsvImport';
import { ChoiceRow } from './ChoiceRow';

const DIRECTIONS = [
  { direction: 'intense', title: 'More intense skin', highest: 5 },
  { direction: 'calm', title: 'Calmer skin', highest: 1 },
] as const;

/** Changing the scale or its direction matches every number afresh. */
export function ScaleCard({ flow: { survey, mapping, answer } }: StepProps) {
  const { scale: chosen } = mapping;
  if (!chosen) return null;
  const scales = [...survey.scales].sort(
    (one, other) => one.max - other.max || one.min - other.min,
  );
  const words = survey.values.filter(({ number }) => number === null);
  const scores = new Map(words.map(({ key }) => [key, mapping.scores.get(key) ?? null]));

  return (
    <Card title="A higher number means">
      <View role="radiogroup" aria-label="A higher number means">
        <ListSection nested>
          {DIRECTIONS.map(({ direction, title, highest }) => (
            <ChoiceRow
              key={direction}
              title={title}
              description={`Your ${chosen.max} becomes ${highest}`}
              selected={mapping.direction === direction}
              onPress={() => answer({ direction, scores })}
            />
          ))}
        </ListSection>
      </View>
      {scales.length > 1 && (
        <ChipGroup label="Your scale" role="radiogroup">
          {scales.map((scale) => (
            <Chip
              key={scaleName(scale)}
              role="radio"
              label={`${scale.min}–${scale.max}`}
              spoken={scaleName(scale)}
              className="grow"
              selected={scaleName(scale) === scaleName(chosen)}
              onPress={() => answer({ scale, scores })}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
