import { Page } from '@/layouts/Page.layout';

export function ImportBackupScreen() {
  return <Page title="Import backup">{null}</Page>;
}
