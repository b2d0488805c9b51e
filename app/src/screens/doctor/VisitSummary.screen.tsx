import { Page } from '@/layouts/Page.layout';

export function VisitSummaryScreen() {
  return <Page title="Visit summary">{null}</Page>;
}
