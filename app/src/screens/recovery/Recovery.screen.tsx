import { Page } from '@/layouts/Page.layout';

export function RecoveryScreen() {
  return <Page title="Recovery">{null}</Page>;
}
