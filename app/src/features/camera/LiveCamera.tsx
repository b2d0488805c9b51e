import { useConcealed } from '@/components/concealment';
import type { ViewfinderProps } from '@/ports/views';
import { useDevice } from '@/stores/context';

/** The device's viewfinder, switched off behind the lock. */
export function LiveCamera(props: ViewfinderProps) {
  const { Viewfinder } = useDevice().views;
  return useConcealed() ? null : <Viewfinder {...props} />;
}
