import { Text } from '@/components/Text';
import { useAnnounce } from '@/components/useAnnounce';
import { counted } from '@/domain/format';

/** There is no count while there is nothing to look for. */
export function MatchCount({ count }: { count: number | undefined }) {
  const text = count === undefined ? 'All days' : counted(count, 'match', 'matches');
  useAnnounce(text);
  return (
    <Text role="status" variant="small" className="min-w-18 grow text-center font-semibold">
      {text}
    </Text>
  );
}
