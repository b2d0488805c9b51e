import { Page } from '@/layouts/Page.layout';

export function SubscribeScreen() {
  return <Page title="Subscribe">{null}</Page>;
}
