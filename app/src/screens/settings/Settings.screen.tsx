import { ListSection } from '@/components/List';
import { AiSection } from '@/features/ai/AiSection';
import { BackupSection } from '@/features/backup/BackupSection';
import { DeleteAllSection } from '@/features/backup/DeleteAllSection';
import { SleepRow } from '@/features/conditions/SleepRow';
import { WeatherRow } from '@/features/conditions/WeatherRow';
import { CycleRow } from '@/features/cycle/CycleRow';
import { HistorySection } from '@/features/history/HistorySection';
import { LockRow } from '@/features/lock/LockRow';
import { RemindersSection } from '@/features/reminders/RemindersSection';
import { SubscriptionSection } from '@/features/subscription/SubscriptionSection';
import { Page } from '@/layouts/Page.layout';
import { AboutSection } from './components/AboutSection';
import { AppearanceSection } from './components/AppearanceSection';

export function SettingsScreen() {
  return (
    <Page title="Settings">
      <SubscriptionSection />
      <ListSection title="Security">
        <LockRow />
      </ListSection>
      <ListSection title="Add to each day">
        <WeatherRow />
        <SleepRow />
        <CycleRow />
      </ListSection>
      <RemindersSection />
      <AppearanceSection />
      <AiSection />
      <BackupSection />
      <HistorySection />
      <DeleteAllSection />
      <AboutSection />
    </Page>
  );
}
