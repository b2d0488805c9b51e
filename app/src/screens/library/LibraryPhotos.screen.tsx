import type { StaticScreenProps } from '@react-navigation/native';
import type { Day } from '@/domain/day';
import type { Angle } from '@/domain/photo';
import { Page } from '@/layouts/Page.layout';

export function LibraryPhotosScreen(
  _props: StaticScreenProps<{ date?: Day; angle?: Angle } | undefined>,
) {
  return <Page title="Add photos">{null}</Page>;
}
