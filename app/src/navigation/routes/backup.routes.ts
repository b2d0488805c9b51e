import { ExportBackupScreen } from '@/screens/backup/ExportBackup.screen';
import { ImportBackupScreen } from '@/screens/backup/ImportBackup.screen';

export const backupRoutes = {
  ExportBackup: { screen: ExportBackupScreen, linking: 'backup/export' },
};

/** Open during onboarding too. */
export const restoreRoutes = {
  ImportBackup: { screen: ImportBackupScreen, linking: 'backup/import' },
};
