import { Page } from '@/layouts/Page.layout';

export function ReportsScreen() {
  return <Page title="Reports">{null}</Page>;
}
