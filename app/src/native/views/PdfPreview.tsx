import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfPreviewProps } from '@/ports/views';
import { files } from '../files';

const STYLE = [StyleSheet.absoluteFill, { backgroundColor: 'transparent' }];

let previewCount = 0;

/** The viewer needs a file. Given a data URI it would write its own, and never remove it. */
export function PdfPreview({ pdf, onError }: PdfPreviewProps) {
  const [written, setWritten] = useState<{ pdf: Uint8Array; uri: string }>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const uri = `${files.scratch}/preview-${++previewCount}.pdf`;
    const writing = files.write(uri, pdf).then(
      () => setWritten({ pdf, uri }),
      () => fail(),
    );
    return () => void writing.then(() => files.remove(uri));
  }, [pdf]);

  if (written?.pdf !== pdf) return null;
  return (
    <Pdf
      source={{ uri: written.uri }}
      style={STYLE}
      fitPolicy={0}
      trustAllCerts={false}
      onError={onError}
    />
  );
}
