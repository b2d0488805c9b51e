import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/toast';
import type { PeriodReport } from '@/domain/report/report';
import { summaryText } from '@/domain/report/wording';
import { shareText } from '@/services/share';
import { useFormat } from '@/stores/context';
import { useAction } from '@/stores/query';
import { useSaveSummary } from '@/stores/report.store';

export function SummaryActions({ report }: { report: PeriodReport }) {
  const format = useFormat();
  const toast = useToast();
  const share = useAction(shareText);
  const save = useSaveSummary();

  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Share as text"
        icon={Share}
        className="flex-1"
        onPress={() => share.mutate(summaryText(report, format))}
      />
      <IconButton
        label="Save summary"
        icon={Bookmark}
        colour="accent"
        className="size-12"
        disabled={save.isPending}
        onPress={() =>
          save.mutate(
            { range: report.range, text: summaryText(report, format) },
            { onSuccess: () => toast('This summary is now under Saved.') },
          )
        }
      />
    </View>
  );
}
