import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { RowIssue } from '@/domain/csv/read-row';
import { counted } from '@/domain/format';
import { LongList } from './LongList';

export function IssueList({ issues }: { issues: readonly RowIssue[] }) {
  return (
    <LongList
      title={`${counted(issues.length, 'row')} can’t be taken whole`}
      footnote="You can correct the file and import it again. Only days that are still missing will be added."
      items={issues}
      first={4}
    >
      {({ line, reason }) => (
        <View
          key={line}
          accessible
          testID={`line-${line}`}
          className="border-t border-border px-4 py-2.5"
        >
          <Text variant="small" className="font-semibold text-warning-soft-foreground tabular-nums">
            Line {line}
          </Text>
          <Text variant="small">{reason}</Text>
        </View>
      )}
    </LongList>
  );
}
