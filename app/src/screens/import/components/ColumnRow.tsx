import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { samplesOf } from '@/domain/csv/guess';
import { withoutHtml } from '@/domain/csv/notes';
import { ROLES, type Role } from '@/domain/csv/roles';
import type { Column, Table } from '@/domain/csv/table';
import { ROLE_ICONS } from './role-icons';

interface ColumnRowProps {
  table: Table;
  column: Column;
  role: Role | undefined;
  onPress(): void;
}

export function ColumnRow({ table, column, role, onPress }: ColumnRowProps) {
  const samples = useMemo(() => {
    const cells = [...new Set(samplesOf(table, column))].slice(0, 5);
    const shown = table.source === 'daylio' ? cells.map(withoutHtml) : cells;
    return shown.join(' · ').slice(0, 100).replace(/\s+/g, ' ');
  }, [table, column]);
  const use = role ? ROLES[role].name : 'Not used';
  return (
    <Pressable
      role="button"
      aria-label={`${column.name}: ${use}`}
      accessibilityHint={samples}
      onPress={() => onPress()}
      className="min-h-15 flex-row items-center gap-1 border-t border-border py-2.5 pr-3 pl-4 active:bg-default"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="grow basis-24">
          <Text variant="label" numberOfLines={2} className={role ? '' : 'text-muted'}>
            {column.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {samples || 'Empty'}
          </Text>
        </View>
        <Badge label={use} icon={role && ROLE_ICONS[role]} tone={role ? 'accent' : 'muted'} />
      </View>
      <Icon icon={ChevronRight} size={18} colour="muted" />
    </Pressable>
  );
}
