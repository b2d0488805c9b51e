import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import type { Disclosure } from '@/domain/ai/disclosure';
import { Page } from '@/layouts/Page.layout';
import { useDisclosures } from '@/stores/ai.store';
import { SentOverview } from './components/SentOverview';
import { SentRow } from './components/SentRow';

const PAGE_SIZE = 50;

export function SentScreen() {
  const [shown, setShown] = useState<Disclosure['content']>();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useDisclosures(limit, shown);

  return (
    <Page title="What has left this phone" scroll={false}>
      <Loaded query={query}>
        {({ rows, counts }) =>
          rows.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title="Nothing has been sent"
              text="If you use an AI feature or turn on weather, each request will be listed here."
            />
          ) : (
            <FlatList
              data={rows}
              tabIndex={0}
              contentContainerClassName="p-4"
              ListHeaderComponent={<SentOverview counts={counts} shown={shown} onShow={setShown} />}
              renderItem={({ item, index }) => (
                <SentRow disclosure={item} first={index === 0} last={index === rows.length - 1} />
              )}
              onEndReached={() => rows.length === limit && setLimit(limit + PAGE_SIZE)}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
