import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { ListSection } from '@/components/List';
import { TickMark } from '@/components/TickMark';
import { TitledText } from '@/components/TitledText';
import { DISCLAIMER_POINTS } from '@/domain/disclaimer';
import { SleepRow } from '@/features/conditions/SleepRow';
import { WeatherRow } from '@/features/conditions/WeatherRow';
import { CycleRow } from '@/features/cycle/CycleRow';
import { LockRow } from '@/features/lock/LockRow';
import { Page } from '@/layouts/Page.layout';
import { useUpdateSettings } from '@/stores/settings.store';

const POINTS = [
  { icon: NotebookPen, ...DISCLAIMER_POINTS.records },
  { icon: Eye, ...DISCLAIMER_POINTS.noAdvice },
  { icon: Stethoscope, ...DISCLAIMER_POINTS.doctor },
];

const ACKNOWLEDGED = 'This is a diary, not medical advice';

/** The disclaimer, which must be acknowledged, and the optional features. */
export function Setup({ onBack }: { onBack(): void }) {
  const [understood, setUnderstood] = useState(false);
  const update = useUpdateSettings();

  const footer = (
    <>
      <Pressable
        role="checkbox"
        aria-label="I understand"
        accessibilityHint={ACKNOWLEDGED}
        aria-checked={understood}
        onPress={() => setUnderstood(!understood)}
        className="min-h-11 flex-row items-center gap-3 px-2 active:opacity-70"
      >
        <TickMark checked={understood} className="size-6 rounded-lg" />
        <TitledText title="I understand" text={ACKNOWLEDGED} />
      </Pressable>
      <Button
        label="Start my diary"
        disabled={!understood}
        onPress={() => update.mutate({ disclaimerAckAt: new Date().toISOString() })}
      />
    </>
  );

  return (
    <Page title="Before you start" onBack={onBack} footer={footer}>
      <Card title="Skin Diary is not a medical device">
        {POINTS.map(({ icon, title, text }) => (
          <View key={title} className="flex-row gap-3">
            <IconWell icon={icon} round />
            <TitledText title={title} text={text} />
          </View>
        ))}
      </Card>
      <ListSection title="Optional" footnote="You can change these at any time in Settings.">
        <LockRow />
        <WeatherRow />
        <SleepRow />
        <CycleRow />
      </ListSection>
    </Page>
  );
}
