import type { StaticScreenProps } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';

export function CompareScreen(_props: StaticScreenProps<{ date?: Day } | undefined>) {
  return <Page title="Compare">{null}</Page>;
}
