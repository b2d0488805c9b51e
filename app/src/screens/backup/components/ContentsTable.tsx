import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { DiaryContents } from '@/domain/backup';
import { useFormat } from '@/stores/context';

const COUNTS = [
  ['days', 'Days'],
  ['photos', 'Photos'],
  ['products', 'Products'],
  ['reminders', 'Reminders'],
  ['periods', 'Periods'],
  ['reports', 'Reports'],
] as const;

const ENDS = [
  ['from', 'First day'],
  ['to', 'Last day'],
] as const;

const CELL = 'flex-1 justify-center py-2.5';
const BACKUP_CELL = `${CELL} bg-accent-soft px-1`;

interface ContentsTableProps {
  backup: DiaryContents;
  /** `null` when the diary on this phone won't open. */
  phone: DiaryContents | null;
  showsCycle: boolean;
}

/** What a backup holds, beside what it would replace. */
export function ContentsTable({ backup, phone, showsCycle }: ContentsTableProps) {
  const format = useFormat();
  const counts = COUNTS.filter(([name]) => name !== 'periods' || showsCycle);
  const rows = [
    ...counts
      .filter(([name]) => name === 'days' || backup[name] || phone?.[name])
      .map(([name, label]) => ({
        label,
        of: (contents: DiaryContents) => String(contents[name]),
      })),
    ...ENDS.map(([end, label]) => ({
      label,
      of: ({ range }: DiaryContents) => (range ? format.day(range[end]) : 'None'),
    })),
  ];

  return (
    <View>
      <View aria-hidden className="flex-row">
        <View className={CELL} />
        {phone && (
          <View className={`${CELL} px-1`}>
            <Text variant="overline" className="text-center">
              This phone
            </Text>
          </View>
        )}
        <View className={`${BACKUP_CELL} rounded-t-2xl`}>
          <Text variant="overline" className="text-center text-accent-soft-foreground">
            Backup
          </Text>
        </View>
      </View>
      {rows.map(({ label, of }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${phone ? `${of(phone)} on this phone, ` : ''}${of(backup)} in the backup`}
          className="flex-row border-t border-border"
        >
          <View className={CELL}>
            <Text variant="small" className="font-medium">
              {label}
            </Text>
          </View>
          {phone && (
            <View className={`${CELL} px-1`}>
              <Text variant="small" className="text-center text-muted tabular-nums">
                {of(phone)}
              </Text>
            </View>
          )}
          <View className={`${BACKUP_CELL} ${index === rows.length - 1 ? 'rounded-b-2xl' : ''}`}>
            <Text variant="small" className="text-center font-semibold tabular-nums">
              {of(backup)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
