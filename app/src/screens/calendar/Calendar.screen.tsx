import { Page } from '@/layouts/Page.layout';

export function CalendarScreen() {
  return <Page title="Calendar">{null}</Page>;
}
