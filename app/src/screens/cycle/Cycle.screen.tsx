import { Page } from '@/layouts/Page.layout';

export function CycleScreen() {
  return <Page title="Cycle">{null}</Page>;
}
