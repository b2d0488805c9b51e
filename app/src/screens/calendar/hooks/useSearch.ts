import { useCallback, useState } from 'react';
import { NO_FILTERS, type Search } from '@/domain/search';
import { useBackButton } from '@/lib/useBackButton';

/** The search, or `null` while it is closed. Android's Back button closes it. */
export function useSearch() {
  const [search, change] = useState<Search | null>(null);
  const close = useCallback(() => change(null), []);
  useBackButton(search !== null, close);

  const start = useCallback(() => change({ text: '', ...NO_FILTERS }), []);
  return { search, change, start, close };
}
