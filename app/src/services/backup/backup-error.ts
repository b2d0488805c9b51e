import { Problem } from '@/domain/problem';

const MESSAGES = {
  'wrong-password': 'Wrong password',
  damaged: 'This backup is damaged or incomplete. Copy it to this phone again, or choose another.',
  empty: 'This file is empty. If it’s in cloud storage, download it first.',
  'not-a-backup': 'This file is not a backup from Skin Diary. Choose one that ends in .skindiary.',
  zipped: 'This is a zip file, not a backup. If your backup is inside it, unzip it first.',
  newer: 'This backup comes from a newer version of Skin Diary. Update the app to open it.',
};

export class BackupError extends Problem {
  constructor(readonly fault: keyof typeof MESSAGES) {
    super(MESSAGES[fault]);
  }
}
