import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { useDevice } from '@/stores/context';

/** A PDF's pages, in the space left in a column. */
export function PdfViewer({ pdf }: { pdf: Uint8Array }) {
  const { PdfPreview } = useDevice().views;
  const [unshowable, setUnshowable] = useState<Uint8Array>();
  return pdf === unshowable ? (
    <View className="flex-1 justify-center p-4">
      <Notice tone="warning" text="This PDF can’t be shown here. You can still share it." />
    </View>
  ) : (
    <View className="flex-1">
      <PdfPreview pdf={pdf} onError={() => setUnshowable(pdf)} />
    </View>
  );
}
