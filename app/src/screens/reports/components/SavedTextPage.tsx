import { StackActions, useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { aiShareText } from '@/domain/ai/summary/text';
import { datesOf, type SavedReport } from '@/domain/report/saved';
import { sectionsOf } from '@/domain/report/wording';
import { AiReport } from '@/features/ai/AiReport';
import type { HeaderProps } from '@/layouts/Header';
import { Page } from '@/layouts/Page.layout';
import { shareText } from '@/services/share';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';
import { BulletCard } from './BulletCard';

export function SavedTextPage({ report, ...header }: HeaderProps & { report: SavedReport }) {
  const navigation = useNavigation();
  const format = useFormat();
  const share = useAction(shareText);
  const isAi = report.kind === 'ai';
  const range = datesOf(report);

  return (
    <Page
      {...header}
      footer={
        <Button
          label="Share as text"
          icon={Share}
          onPress={() => share.mutate(isAi ? aiShareText(report, format) : report.summaryText)}
        />
      }
    >
      {!isAi && (
        <ListSection>
          <ListRow
            icon={ChartColumn}
            title="See the chart"
            description="From your diary as it is now"
            onPress={() => navigation.dispatch(StackActions.push('Reports', range))}
          />
        </ListSection>
      )}
      <Text variant="small" className="px-2 text-muted">
        As saved on {format.instant(report.createdAt)}
      </Text>
      {isAi ? (
        <AiReport saved={report} />
      ) : (
        sectionsOf(report.summaryText).map(({ lead, items }) =>
          items.length > 0 ? (
            <BulletCard key={lead} title={lead} items={items} />
          ) : (
            <Text key={lead} variant="caption" className="px-2 text-center">
              {lead}
            </Text>
          ),
        )
      )}
    </Page>
  );
}
