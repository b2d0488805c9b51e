import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Share from 'lucide-react-native/icons/share';
import { ActionTile, ActionTiles } from '@/components/ActionTile';
import { HeaderAction } from '@/components/HeaderAction';
import { Loaded } from '@/components/Loaded';
import { CycleCard } from '@/features/cycle/CycleCard';
import { PatternsCard } from '@/features/patterns/PatternsCard';
import { PaidTile } from '@/features/subscription/PaidTile';
import { Page } from '@/layouts/Page.layout';
import { useToday } from '@/stores/clock';
import { useProgress } from '@/stores/progress.store';
import { GoodDaysCard } from './components/GoodDaysCard';
import { MonthsCard } from './components/MonthsCard';
import { StripCard } from './components/StripCard';

export function ProgressScreen() {
  const { navigate } = useNavigation();
  const query = useProgress(useToday());

  return (
    <Page
      title="Progress"
      actions={<HeaderAction icon={Share} label="Share" onPress={() => navigate('ShareCard')} />}
    >
      <Loaded query={query}>
        {(progress) => (
          <>
            <GoodDaysCard progress={progress} />
            <StripCard progress={progress} />
            <ActionTiles>
              <ActionTile
                icon={ClipboardList}
                label="Reports"
                onPress={() => navigate('Reports')}
              />
              <PaidTile feature="compare" label="Compare" onPress={() => navigate('Compare')} />
              <PaidTile
                feature="timelapse"
                label="Timelapse"
                onPress={() => navigate('Timelapse')}
              />
            </ActionTiles>
            <MonthsCard months={progress.months} />
            <PatternsCard />
            <CycleCard />
          </>
        )}
      </Loaded>
    </Page>
  );
}
