import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Deferred } from '@/components/Deferred';
import { Loaded } from '@/components/Loaded';
import type { Day } from '@/domain/day';
import type { ComparisonChoice } from '@/domain/photos/comparison';
import { AnglePicker } from '@/features/photo/AnglePicker';
import { MorePhotosNeeded } from '@/features/photo/MorePhotosNeeded';
import { Page } from '@/layouts/Page.layout';
import { useComparison } from '@/stores/comparison.store';
import { Between } from './components/Between';
import { ComparedDays } from './components/ComparedDays';

export function CompareScreen({ route }: StaticScreenProps<{ date?: Day } | undefined>) {
  const date = route.params?.date;
  const [choice, setChoice] = useState<ComparisonChoice>({ dates: date ? [date] : [] });
  const query = useComparison(choice);

  return (
    <Page
      title="Compare"
      actions={
        <AnglePicker
          value={query.data?.angle ?? 'front'}
          onChange={(angle) => setChoice({ ...choice, angle })}
        />
      }
    >
      <Loaded query={query}>
        {({ angle, counts, comparison }) =>
          comparison ? (
            <>
              <ComparedDays
                comparison={comparison}
                onChoose={(dates) => setChoice({ angle, dates })}
              />
              <Deferred>
                <Between comparison={comparison} />
              </Deferred>
            </>
          ) : (
            <MorePhotosNeeded
              have={counts[angle]}
              needed={2}
              text={`Comparing needs photos from the ${angle} on two different days.`}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
