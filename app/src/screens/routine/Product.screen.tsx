import type { StaticScreenProps } from '@react-navigation/native';
import { Page } from '@/layouts/Page.layout';

export function ProductScreen(_props: StaticScreenProps<{ productId: string }>) {
  return <Page title="Product">{null}</Page>;
}
