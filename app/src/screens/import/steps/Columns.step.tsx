import { useState } from 'react';
import { ListSection } from '@/components/List';
import { hasDay } from '@/domain/csv/dates';
import { dateFault } from '@/domain/csv/read-row';
import type { Column, Table } from '@/domain/csv/table';
import { counted } from '@/domain/format';
import { ColumnRow } from '../components/ColumnRow';
import { Continue } from '../components/Continue';
import { DateOrderCard } from '../components/DateOrderCard';
import { SleepNotationCard } from '../components/SleepNotationCard';
import { StepPage } from '../components/StepPage';
import type { StepProps } from '../hooks/useCsvImport';
import { RoleSheet } from '../Role.sheet';

const SOURCE_NAMES: Record<Table['source'], string> = {
  'skin-diary': 'A Skin Diary export',
  daylio: 'A Daylio export',
  spreadsheet: 'A spreadsheet',
};

function missingFrom({ survey, mapping }: StepProps['flow']) {
  if (survey.columnsFor('date').length === 0) return 'Choose the column that holds the date.';
  const [first] = survey.rows;
  if (first && !survey.rows.some(({ readings }) => hasDay(readings)))
    return `Line ${first.row.line}: ${dateFault(first)} Choose another column, or save the file with full dates.`;
  if (survey.columnsFor('score').length === 0) return 'Choose the column that holds the score.';
  if (!mapping.order) return 'Choose how the dates are written.';
  if (!mapping.notation) return 'Choose how sleep is written.';
}

export function ColumnsStep({ flow }: StepProps) {
  const [open, setOpen] = useState<Column | null>(null);
  const { table, order, sleep } = flow.survey;
  const line = table.header?.line ?? 1;

  return (
    <StepPage
      flow={flow}
      title="Check the columns"
      text={`${SOURCE_NAMES[table.source]} with ${counted(table.rows.length, 'row')}. Tap a column to change what it is used for.`}
      footer={<Continue missing={missingFrom(flow)} onPress={flow.next} />}
    >
      {!order.settled && <DateOrderCard flow={flow} />}
      {!sleep.settled && <SleepNotationCard flow={flow} />}
      <ListSection
        footnote={
          line > 1
            ? `The column names are on line ${line}. Lines above it aren’t imported.`
            : undefined
        }
      >
        {table.columns.map((column) => (
          <ColumnRow
            key={column.index}
            table={table}
            column={column}
            role={flow.roles.get(column.index)}
            onPress={() => setOpen(column)}
          />
        ))}
      </ListSection>
      {order.settled && <DateOrderCard flow={flow} />}
      {sleep.settled && <SleepNotationCard flow={flow} />}
      {open && (
        <RoleSheet
          name={open.name}
          value={flow.roles.get(open.index)}
          onClose={() => setOpen(null)}
          onPick={(role) => {
            flow.assign(open.index, role);
            setOpen(null);
          }}
        />
      )}
    </StepPage>
  );
}
