import { useMemo, useState } from 'react';
import { isInUse, matchesSearch } from '@/domain/product';
import { isRunningOut, type ShelfItem } from '@/domain/shelf';

/** A shorter list is quicker to scroll than to search. */
const OFFERED_FROM = 10;

const SCOPES = {
  all: () => true,
  expiring: isRunningOut,
  stopped: ({ product }: ShelfItem) => !isInUse(product),
};

const EVERYTHING = { search: '', scope: 'all' as keyof typeof SCOPES };

export type ShelfFilter = ReturnType<typeof useShelfFilter>;

export function useShelfFilter(items: readonly ShelfItem[]) {
  const [chosen, choose] = useState(EVERYTHING);
  const isOffered = items.length >= OFFERED_FROM;
  const { search, scope } = isOffered ? chosen : EVERYTHING;
  const shown = useMemo(
    () => items.filter((item) => SCOPES[scope](item) && matchesSearch(item.product, search)),
    [items, scope, search],
  );
  return {
    isOffered,
    search,
    scope,
    shown,
    change: (change: Partial<typeof EVERYTHING>) => choose({ ...chosen, ...change }),
    clear: () => choose(EVERYTHING),
  };
}
