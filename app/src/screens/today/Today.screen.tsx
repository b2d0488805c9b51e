import { useState } from 'react';
import { Loaded } from '@/components/Loaded';
import { Wordmark } from '@/components/Wordmark';
import type { Day } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';
import { useDayForm } from '@/stores/draft.store';
import { EntryFields } from './components/EntryFields';
import { LoggedSummary } from './components/LoggedSummary';
import { Nudges } from './components/Nudges';
import { SaveBar } from './components/SaveBar';
import { WeekStrip } from './components/WeekStrip';
import { useEntryForm } from './hooks/useEntryForm';
import { useReturnToToday } from './hooks/useReturnToToday';
import { useShownDay } from './hooks/useShownDay';

const WORDMARK = <Wordmark size={28} />;

export function TodayScreen() {
  const { date, show } = useShownDay();
  const query = useDayForm(date);
  const [editing, setEditing] = useState<Day | null>(null);
  const entry = useEntryForm(query.data, () => editing && setEditing(null));

  const day = query.data;
  const logged = day && !day.hasDraft && editing !== day.values.date ? day.saved : null;
  useReturnToToday(show, logged !== null);

  return (
    <Page keyboard title={WORDMARK} footer={day && !logged && <SaveBar day={day} entry={entry} />}>
      <WeekStrip selected={date} onSelect={show} />
      <Loaded query={query}>
        {(form) => {
          const nudges = <Nudges shown={date} onShow={show} />;
          return logged ? (
            <LoggedSummary
              day={logged}
              products={form.products}
              onEdit={() => setEditing(logged.date)}
            >
              {nudges}
            </LoggedSummary>
          ) : (
            <EntryFields day={form} entry={entry}>
              {nudges}
            </EntryFields>
          );
        }}
      </Loaded>
    </Page>
  );
}
