import type { PaidFeature } from '@/domain/access';

export function Paywall(_props: { feature?: PaidFeature }) {
  return null;
}
