import { Page } from '@/layouts/Page.layout';

export function ProgressScreen() {
  return <Page title="Progress">{null}</Page>;
}
