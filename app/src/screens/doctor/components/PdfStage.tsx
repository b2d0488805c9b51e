import { ActivityIndicator, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { explain } from '@/domain/problem';
import { PdfViewer } from '@/features/report/PdfViewer';
import type { usePdf } from '@/stores/pdf.store';

/** The pages as they will be shared. */
export function PdfStage({ query }: Pick<ReturnType<typeof usePdf>, 'query'>) {
  const { accent } = usePalette();
  const { data: made, error, isFetching, refetch } = query;

  if (error && !isFetching) {
    return (
      <View className="flex-1 justify-center p-4">
        <Notice
          tone="danger"
          title="The PDF couldn’t be made"
          text={explain(error)}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      </View>
    );
  }
  return (
    <View className="-mt-6 flex-1 bg-surface-tertiary pt-6">
      {made && (
        <View className={`flex-1 ${isFetching ? 'opacity-40' : ''}`}>
          <PdfViewer pdf={made.pdf} />
        </View>
      )}
      {isFetching && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <View className="rounded-full bg-surface p-3 shadow-surface">
            <ActivityIndicator aria-hidden color={accent} />
          </View>
        </View>
      )}
    </View>
  );
}
