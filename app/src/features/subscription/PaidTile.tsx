import { ActionTile } from '@/components/ActionTile';
import type { PaidFeature } from '@/domain/subscription/access';
import { usePaidOpen } from '@/stores/access';
import { PAID_FEATURES } from './paid-features';

interface PaidTileProps {
  feature: PaidFeature;
  label: string;
  onPress(): void;
}

/** The way into a paid screen. It only shows the lock: the route holds the gate. */
export function PaidTile({ feature, ...tile }: PaidTileProps) {
  return <ActionTile icon={PAID_FEATURES[feature].icon} locked={!usePaidOpen()} {...tile} />;
}
