import { catchUpConditions } from '@/services/conditions/conditions';
import { useForeground } from '@/stores/clock';
import { useSession } from '@/stores/context';

export function useConditionsCatchUp(): void {
  const session = useSession();
  useForeground(() => void catchUpConditions(session, new Date()));
}
