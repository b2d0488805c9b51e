import { useState } from 'react';
import type { DayRange } from '@/domain/day';
import { DEFAULT_PDF_CHOICES, type PdfChoices } from '@/domain/pdf/contents';
import { reportRangeOf } from '@/domain/report/range';
import type { PdfOrder } from '@/services/reports/pdf';
import { useToday } from '@/stores/clock';
import { useNarrativeFor } from '@/stores/pdf.store';
import { useSettings } from '@/stores/settings.store';

/** What is to go in the PDF. The switches start from their defaults each time. */
export function usePdfOrder(asked: DayRange) {
  const today = useToday();
  const range = reportRangeOf(asked, today);
  const questions = useSettings((settings) => settings.visitQuestions);
  const cycleEnabled = useSettings((settings) => settings.cycleEnabled);
  const offered = useNarrativeFor(range).data;
  const [chosen, setChosen] = useState(DEFAULT_PDF_CHOICES);

  const narrative = (chosen.narrative && offered) || null;
  const choices = { ...chosen, cycle: chosen.cycle && cycleEnabled, narrative: narrative !== null };
  const order: PdfOrder = { range, choices, questions, narrative, today };
  return {
    order,
    cycleEnabled,
    lacksNarrative: offered === null,
    choose: (change: Partial<PdfChoices>) => setChosen((before) => ({ ...before, ...change })),
  };
}
