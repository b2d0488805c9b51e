import { estimateBackupSize } from '@/services/backup/estimate';
import { countContents, countDaysLoggedSince } from '@/storage/queries/backup';
import { useDiaryQuery } from './query';

export function useDiaryContents() {
  return useDiaryQuery({
    key: ['diary-contents'],
    reads: ['entries', 'products', 'reminders', 'periods', 'reports'],
    load: ({ diary }) => diary.read(countContents),
    gcTime: 0,
  });
}

export function useBackupSize() {
  return useDiaryQuery({
    key: ['backup-size'],
    reads: ['entries', 'reports'],
    load: ({ diary }) => estimateBackupSize(diary),
    gcTime: 0,
  });
}

export function useDaysSinceBackup(lastBackupAt: string | null) {
  return useDiaryQuery({
    key: ['days-since-backup', lastBackupAt],
    reads: ['entries'],
    load: ({ diary }) => diary.read((db) => countDaysLoggedSince(db, lastBackupAt)),
  });
}
