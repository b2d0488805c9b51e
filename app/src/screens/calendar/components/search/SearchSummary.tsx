import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import type { Search } from '@/domain/search';
import { useAnnounce } from '../../hooks/useAnnounce';
import { useFilters } from '../../hooks/useFilters';

interface SearchSummaryProps {
  search: Search;
  /** `null` while there is nothing to look for. */
  count: number | null;
  onChange(search: Search): void;
  /** Given when the search has failed. */
  onRetry?(): void;
}

export function SearchSummary({ search, count, onChange, onRetry }: SearchSummaryProps) {
  const active = useFilters(search)
    .flatMap(({ filters }) => filters)
    .filter(({ selected }) => selected);
  const status =
    count === null
      ? 'Type a word from a note, or filter by score, tag, product or photo.'
      : counted(count, 'day matches', 'days match');
  useAnnounce(status);

  if (onRetry) {
    const action = { label: 'Try again', onPress: onRetry };
    return <Notice tone="danger" text="Your diary couldn’t be searched." action={action} />;
  }
  return (
    <>
      <View className="-my-2 flex-row flex-wrap items-center gap-x-2 px-1">
        <Text
          role="status"
          variant="small"
          className={`shrink py-1 ${count === null ? 'text-muted' : 'font-semibold'}`}
        >
          {status}
        </Text>
        {active.map(({ id, label, switched }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`Remove filter ${label}`}
            onPress={() => onChange(switched)}
            className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
          >
            <Badge tone="accent" icon={X} label={label} />
          </Pressable>
        ))}
      </View>
      {count === 0 && <Notice icon={SearchX} text="Try part of a word, or fewer filters." />}
    </>
  );
}
