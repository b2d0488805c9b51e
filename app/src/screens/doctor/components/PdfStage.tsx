import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { explain } from '@/domain/problem';
import { useDevice } from '@/stores/context';
import type { usePdf } from '@/stores/pdf.store';

/** The pages as they will be shared. */
export function PdfStage({ query }: Pick<ReturnType<typeof usePdf>, 'query'>) {
  const { PdfPreview } = useDevice().views;
  const { accent } = usePalette();
  const [unshowable, setUnshowable] = useState<Uint8Array>();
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
    <View className="flex-1 justify-center bg-surface-tertiary -mt-6 pt-6">
      {made && made.pdf === unshowable && (
        <View className="p-4">
          <Notice tone="warning" text="This PDF can’t be shown here. You can still share it." />
        </View>
      )}
      {made && made.pdf !== unshowable && (
        <View className={`flex-1 ${isFetching ? 'opacity-40' : ''}`}>
          <PdfPreview pdf={made.pdf} onError={() => setUnshowable(made.pdf)} />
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
