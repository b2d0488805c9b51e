import type { StaticScreenProps } from '@react-navigation/native';
import type { DayRange } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';

export function AiSummaryScreen(_props: StaticScreenProps<DayRange>) {
  return <Page title="AI summary">{null}</Page>;
}
