import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { announce } from '@/components/concealment';
import { DEFAULT_CHOICES, outgoingOf, type SummaryChoices } from '@/domain/ai/summary/outgoing';
import type { PeriodReport } from '@/domain/report/report';
import { useAskConsent } from '@/features/ai/useConsent';
import { useSummaryWriting } from '@/stores/ai.store';
import { useDevice, useFormat } from '@/stores/context';

/** The choices for one summary, what they would send, and the run that sends it. */
export function useSummary(report: PeriodReport) {
  const navigation = useNavigation();
  const { system } = useDevice();
  const format = useFormat();
  const askConsent = useAskConsent();
  const { start, ...run } = useSummaryWriting();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [step, setStep] = useState(0);
  const outgoing = useMemo(() => outgoingOf(report, choices, format), [report, choices, format]);

  return {
    ...run,
    step,
    choices,
    outgoing,
    async choose(changes: Partial<SummaryChoices>) {
      if (changes.photos && !(await askConsent('photo'))) return;
      setChoices((current) => ({ ...current, ...changes }));
    },
    async create() {
      if (!(await askConsent('general'))) return;
      setStep(0);
      start({ outgoing, onStep: setStep }, ({ id }) => {
        system.haptic('success');
        announce('Your summary is ready, and saved to your reports.');
        // The target makes it replace this screen, even if a notification has opened another.
        const target = navigation.getState()?.key;
        navigation.dispatch({ ...StackActions.replace('SavedReport', { reportId: id }), target });
      });
    },
  };
}
