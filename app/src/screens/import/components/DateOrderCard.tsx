import { View } from 'react-native';
import { Card } from '@/components/Card';
import { ListSection } from '@/components/List';
import { quoted } from '@/domain/csv/cells';
import { DATE_ORDERS, type DateOrder } from '@/domain/csv/dates';
import { useFormat } from '@/stores/context';
import type { StepProps } from '../hooks/useCsvImport';
import { ChoiceRow } from './ChoiceRow';

const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

export function DateOrderCard({ flow: { survey, mapping, answer } }: StepProps) {
  const format = useFormat();
  const { settled, example } = survey.order;
  if (!example) return null;
  const { cell, readings } = example;

  return (
    <Card
      title={`Which day is ${quoted(cell)}?`}
      caption={
        settled
          ? 'Chosen to fit the other dates in the file'
          : 'The dates in this file can be read in more than one way'
      }
    >
      <View role="radiogroup" aria-label="Order of day and month">
        <ListSection nested>
          {DATE_ORDERS.filter((order) => order !== 'ymd' || readings.ymd).map((order) => (
            <ChoiceRow
              key={order}
              title={ORDER_NAMES[order]}
              description={readings[order] ? format.day(readings[order]) : 'No such day'}
              selected={mapping.order === order}
              onPress={() => answer({ order })}
            />
          ))}
        </ListSection>
      </View>
    </Card>
  );
}
