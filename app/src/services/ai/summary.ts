import { CallFailure } from '@/domain/ai/call-failure';
import { noteRemarks, type Outgoing } from '@/domain/ai/summary/outgoing';
import type { SavedReport } from '@/domain/report/saved';
import { saveReport } from '../reports/saved';
import type { Session } from '../session';
import { describePhoto, summarise } from './ai';

export interface SummaryJob {
  outgoing: Outgoing;
  /** Step 0 is the text, and each photo is one more. */
  onStep?(step: number): void;
}

function skipWithoutPhotoConsent(error: unknown): null {
  if (error instanceof CallFailure && error.kind === 'no-photo-consent') return null;
  throw error;
}

/** Saves the summary only once all of it has arrived. Without photo consent it is text only. */
export async function writeSummary(
  session: Session,
  { outgoing: { range, request, photos, sources, notes }, onStep }: SummaryJob,
  signal: AbortSignal,
): Promise<SavedReport> {
  const narrative = await summarise(session, request, signal);
  const descriptions: string[] = [];
  for (const [index, photo] of photos.entries()) {
    onStep?.(index + 1);
    const text = await describePhoto(session, photo, signal, 'summary').catch(
      skipWithoutPhotoConsent,
    );
    if (text === null) break;
    descriptions.push(`## ${photo.name}, ${photo.day}\n\n${text}`);
  }
  if (signal.aborted) throw new CallFailure('cancelled');

  const summaryText = [narrative, ...noteRemarks(notes), ...descriptions].join('\n\n');
  const used = sources.filter((source) => source !== 'photos' || descriptions.length > 0);
  return saveReport(session, { range, kind: 'ai', summaryText, sources: used }, new Date());
}
