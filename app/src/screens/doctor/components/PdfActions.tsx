import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/toast';
import type { MadePdf } from '@/services/reports/pdf';
import { sharePdf } from '@/services/reports/saved';
import { useAction } from '@/stores/query';
import { useSaveReport } from '@/stores/report.store';

export function PdfActions({ made }: { made: MadePdf | null }) {
  const toast = useToast();
  const share = useAction(sharePdf);
  const save = useSaveReport();
  const isSaved = save.isSuccess && save.variables.pdf === made?.pdf;

  return (
    <View className="flex-row items-center gap-2">
      <Button
        label="Share PDF"
        icon={Share}
        className="flex-1"
        disabled={!made}
        busy={share.isPending}
        onPress={() => made && share.mutate(made)}
      />
      <IconButton
        label={isSaved ? 'PDF saved' : 'Save PDF'}
        icon={isSaved ? BookmarkCheck : Bookmark}
        colour="accent"
        className="size-12"
        disabled={!made || save.isPending || isSaved}
        onPress={() =>
          made &&
          save.mutate(made, { onSuccess: () => toast('This PDF is now in Reports, under Saved.') })
        }
      />
    </View>
  );
}
