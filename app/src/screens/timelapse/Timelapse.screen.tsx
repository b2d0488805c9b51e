import { Page } from '@/layouts/Page.layout';

export function TimelapseScreen() {
  return <Page title="Timelapse">{null}</Page>;
}
