import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { SharedFileType, Sharing } from '@/ports/sharing';
import { emptyInbox, files, OUTBOX } from './files';

const TYPES: Record<SharedFileType, SharingOptions> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

const OUTBOX_LIFETIME_MS = 30 * 60_000;

let outboxTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Android's sheet can close before the receiving app has read the file, and the caller then removes
 * it. So the file waits in the outbox for a while: moved, not copied, since a backup can be huge.
 */
async function shareFromOutbox(uri: string, options: SharingOptions): Promise<void> {
  clearTimeout(outboxTimer);
  try {
    const source = new File(uri);
    const held = new File(OUTBOX, source.name);
    await files.makeFolder(OUTBOX);
    // A file that is shared a second time is there already.
    if (source.exists) await source.move(held, { overwrite: true });
    await shareAsync(held.uri, options);
  } finally {
    outboxTimer = setTimeout(() => files.remove(OUTBOX).catch(() => {}), OUTBOX_LIFETIME_MS);
  }
}

export const sharing: Sharing = {
  shareFile: (uri, type) =>
    Platform.OS === 'android'
      ? shareFromOutbox(uri, TYPES[type])
      : shareAsync(new File(uri).uri, TYPES[type]),

  async shareText(message) {
    await Share.share({ message });
  },

  async pickFile() {
    // Any type: storage providers label backups and CSV files unpredictably.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    // What can't be removed now goes at the next launch.
    await emptyInbox().catch(() => {});
    const asset = assets?.[0];
    // The size is the copy's, since a provider needn't report one.
    return asset ? { uri: asset.uri, name: asset.name, size: new File(asset.uri).size } : null;
  },
};
