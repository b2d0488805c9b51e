import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo, type ReactNode } from 'react';
import { ActionTile, ActionTiles } from '@/components/ActionTile';
import { Deferred } from '@/components/Deferred';
import type { Day } from '@/domain/day';
import type { Progress } from '@/domain/progress';
import { reportRangeOf } from '@/domain/report/range';
import { CycleCard } from '@/features/cycle/CycleCard';
import { PatternsCard } from '@/features/patterns/PatternsCard';
import { useOpenCompare } from '@/features/photo/useOpenCompare';
import { PaidTile } from '@/features/subscription/PaidTile';
import { useOpened } from '@/lib/useOpened';
import { usePeriodReport } from '@/stores/report.store';
import { GoodDaysCard } from './GoodDaysCard';
import { MonthsCard } from './MonthsCard';
import { StripCard } from './StripCard';

export const ProgressCards = memo(function ProgressCards({ progress }: { progress: Progress }) {
  const { navigate } = useNavigation();
  const openCompare = useOpenCompare();
  return (
    <>
      <GoodDaysCard progress={progress} />
      <StripCard progress={progress} />
      <ActionTiles>
        <ActionTile icon={ClipboardList} label="Reports" onPress={() => navigate('Reports')} />
        <PaidTile feature="compare" label="Compare" onPress={() => openCompare()} />
        <PaidTile feature="timelapse" label="Timelapse" onPress={() => navigate('Timelapse')} />
      </ActionTiles>
      {/* These work through a year of days, which is too much to do before the tab is opened. */}
      <OnceOpened>
        <MonthsCard months={progress.months} />
        <PatternsCard />
        <CycleCard />
        <SummaryAhead today={progress.range.to} />
      </OnceOpened>
    </>
  );
});

function OnceOpened({ children }: { children: ReactNode }) {
  return useOpened() && <Deferred>{children}</Deferred>;
}

/** Reads the summary that Reports opens with, so that it slides in whole. */
function SummaryAhead({ today }: { today: Day }) {
  usePeriodReport(reportRangeOf(undefined, today));
  return null;
}
