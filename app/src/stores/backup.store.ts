import { estimateBackupSize } from '@/services/backup/estimate';
import { countContents, countDaysLoggedSince } from '@/storage/queries/backup';
import { useDiaryQuery } from './query';

/** What a backup made now would hold, and about how many bytes it would take. */
export function useBackupPreview() {
  return useDiaryQuery({
    key: ['backup-preview'],
    reads: ['entries', 'products', 'reminders', 'periods', 'reports'],
    load: async ({ diary }) => ({
      contents: await diary.read(countContents),
      size: await estimateBackupSize(diary),
    }),
  });
}

export function useDaysSinceBackup(lastBackupAt: string | null) {
  return useDiaryQuery({
    key: ['days-since-backup', lastBackupAt],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => countDaysLoggedSince(db, lastBackupAt)),
  });
}
