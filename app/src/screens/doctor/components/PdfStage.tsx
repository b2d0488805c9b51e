import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { usePalette } from '@/components/palette';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import { explain } from '@/domain/problem';
import { useDevice } from '@/stores/context';
import type { usePdf } from '@/stores/pdf.store';

/** The pages as they will be shared, and whether they are ready. */
export function PdfStage({ query }: { query: ReturnType<typeof usePdf> }) {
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
      <View
        role="status"
        className={`pointer-events-none flex-row items-center gap-2 self-center rounded-full border border-border bg-surface px-3 py-1.5 ${made ? 'absolute bottom-3' : ''}`}
      >
        {isFetching && <ActivityIndicator aria-hidden size="small" color={accent} />}
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.5}
          className="font-semibold text-foreground"
        >
          {made && !isFetching
            ? `${counted(made.pageCount, 'page')} · ${made.paper.name}`
            : 'Making the PDF…'}
        </Text>
      </View>
    </View>
  );
}
