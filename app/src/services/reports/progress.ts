import type { View } from 'react-native';
import type { Day } from '@/domain/day';
import { progressOf, progressRange, type Progress } from '@/domain/progress';
import { countRecords, listScores } from '@/storage/queries/scores';
import type { Session } from '../session';
import type { SharedFile } from '../share';

export const CARD_PIXELS = { width: 1080, height: 1920 };

export function loadProgress({ diary }: Session, today: Day): Promise<Progress> {
  return diary.read(async (db) =>
    progressOf(today, await listScores(db, progressRange(today)), await countRecords(db)),
  );
}

export async function cardFile({ device }: Session, card: View, today: Day): Promise<SharedFile> {
  const bytes = await device.render.viewToPng(card, CARD_PIXELS);
  return { name: `skin-diary-${today}.png`, type: 'png', bytes };
}
