import type { StaticScreenProps } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';

export function DayScreen(_props: StaticScreenProps<{ date: Day }>) {
  return <Page title="Day">{null}</Page>;
}
