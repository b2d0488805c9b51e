import { roundDegrees, weatherReplySchema } from '@skin-diary/contract';
import { CallFailure } from '@/domain/ai/call-failure';
import { dayOf, type Day } from '@/domain/day';
import type { PermissionState } from '@/ports/permission';
import type { Diary } from '@/storage/diary';
import { findConditions, putConditions } from '@/storage/queries/conditions';
import { putSettings, readSettings } from '@/storage/queries/settings';
import { callApi } from '../api';
import { withDeadline } from '../deadline';
import type { Session } from '../session';
import { updateSettings } from '../settings';

const POSITION_TIMEOUT_MS = 15_000;

/** The diaries with a look-up under way, so that saving twice doesn't start a second. */
const lookingUp = new WeakSet<Diary>();

/** Prompts for the location if need be. Weather stays off unless that is granted. */
export async function turnWeatherOn(session: Session): Promise<PermissionState> {
  const answer = await session.device.location.permission.request();
  if (answer === 'granted') await updateSettings(session, { weatherEnabled: true });
  return answer;
}

export function turnWeatherOff(session: Session): Promise<void> {
  return updateSettings(session, { weatherEnabled: false, lastLat: null, lastLon: null });
}

/** Whether weather is on. It is switched off here if the location is no longer allowed. */
export async function checkWeatherOn(session: Session): Promise<boolean> {
  if (!(await session.diary.read(readSettings)).weatherEnabled) return false;
  if ((await session.device.location.permission.check()) === 'granted') return true;
  await turnWeatherOff(session);
  return false;
}

async function lookUp(session: Session, date: Day, now: () => Date): Promise<void> {
  const { device, diary } = session;
  const stored = await diary.read((db) => findConditions(db, date));
  if (!stored || stored.humidityPct !== null || stored.uvIndex !== null) return;
  if (!(await device.network.isOnline())) return;

  const position = await withDeadline(POSITION_TIMEOUT_MS, () => device.location.position());
  const lat = roundDegrees(position.lat);
  const lon = roundDegrees(position.lon);
  const weather = await callApi(session, {
    path: `/weather?lat=${lat}&lon=${lon}`,
    feature: 'weather',
    content: 'position',
    reply: weatherReplySchema,
    admit({ weatherEnabled }): undefined {
      // Finding the position can outlast the switch, or the day.
      if (!weatherEnabled || date !== dayOf(now())) throw new CallFailure('cancelled');
    },
  });
  await diary.write(['entries', 'settings'], async (db) => {
    if (!(await readSettings(db)).weatherEnabled) return;
    await putConditions(db, date, weather);
    await putSettings(db, { lastLat: lat, lastLon: lon });
  });
}

/** Adds the humidity and peak UV to today's entry, unless it has them. Other days get none. */
export async function attachWeather(session: Session, date: Day, now: () => Date): Promise<void> {
  if (date !== dayOf(now()) || !(await checkWeatherOn(session))) return;
  if (lookingUp.has(session.diary)) return;
  lookingUp.add(session.diary);
  await lookUp(session, date, now).finally(() => lookingUp.delete(session.diary));
}
