import type { StaticScreenProps } from '@react-navigation/native';
import { Page } from '@/layouts/Page.layout';

export function SavedReportScreen(_props: StaticScreenProps<{ reportId: string }>) {
  return <Page title="Report">{null}</Page>;
}
