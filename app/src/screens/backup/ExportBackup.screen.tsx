import { Page } from '@/layouts/Page.layout';

export function ExportBackupScreen() {
  return <Page title="Export backup">{null}</Page>;
}
