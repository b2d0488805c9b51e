import { quoted } from '@/domain/csv/cells';
import { DATE_ORDERS, type DateOrder } from '@/domain/csv/dates';
import { useFormat } from '@/stores/context';
import type { StepProps } from '../hooks/useCsvImport';
import { ReadingCard } from './ReadingCard';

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
    <ReadingCard
      question={`Which day is ${quoted(cell)}?`}
      label="Order of day and month"
      values="dates"
      settled={settled !== null}
      ways={DATE_ORDERS.filter((order) => order !== 'ymd' || readings.ymd).map((order) => ({
        way: order,
        title: ORDER_NAMES[order],
        reading: readings[order] ? format.day(readings[order]) : 'No such day',
      }))}
      chosen={mapping.order}
      onChoose={(order) => answer({ order })}
    />
  );
}
