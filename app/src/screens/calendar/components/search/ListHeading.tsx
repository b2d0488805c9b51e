import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Heading } from '@/components/Text';

/** Introduces the matches, or says why there are none. */
export const ListHeading = memo(function ListHeading({
  count,
  onClear,
}: {
  count: number | undefined;
  onClear(): void;
}) {
  if (count === undefined) {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Search your diary"
        text="Type a word from a note, or filter by score, tag, product or photo."
      />
    );
  }
  if (count === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No days match"
        text="Try part of a word, or fewer filters."
        action={{ label: 'Clear search', variant: 'secondary', onPress: onClear }}
      />
    );
  }
  return (
    <Heading variant="small" className="px-2 font-medium text-muted">
      All matches, newest first
    </Heading>
  );
});
