import { Page } from '@/layouts/Page.layout';

export function PatternsScreen() {
  return <Page title="Patterns">{null}</Page>;
}
