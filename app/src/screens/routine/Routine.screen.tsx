import { Page } from '@/layouts/Page.layout';

export function RoutineScreen() {
  return <Page title="Routine">{null}</Page>;
}
