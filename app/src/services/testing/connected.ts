import type { ControlPatch } from '@skin-diary/stand-ins';
import type { Seed } from '@skin-diary/stand-ins/seed';
import { makeJpeg, openTestSession } from '@skin-diary/stand-ins/testing';
import { listDisclosures } from '@/storage/queries/disclosures';
import { readSettings } from '@/storage/queries/settings';

export const GENERAL = { aiConsentAt: '2027-01-01T09:00:00.000Z' };
export const BOTH = { ...GENERAL, photoAiConsentAt: '2027-01-02T09:00:00.000Z' };

export const uncancelled = () => new AbortController().signal;

const REPLIES: Record<string, object> = {
  '/ai/summary': { text: 'You logged two days.' },
  '/ai/photo-analysis': { text: 'A cheek in even light.' },
  '/ai/label': { name: 'Gentle Cleanser', brand: null },
  '/weather': { humidityPct: 58, uvIndex: 4.2 },
};

export interface Sent {
  url: string;
  path: string;
  init: RequestInit;
  body: Record<string, string> | undefined;
}

/** Returning nothing gives the ordinary reply. */
type Answer = (request: Sent) => Promise<Response | void> | Response | void;

/** A session whose requests are collected in `requests`, and answered without a socket. */
export async function openConnected(seed: Seed, controls?: ControlPatch) {
  const requests: Sent[] = [];
  let answer: Answer = () => {};
  const session = await openTestSession({
    seed,
    controls,
    async fetch(url, init) {
      const path = new URL(url).pathname;
      const request = { url, path, init, body: init.body && JSON.parse(String(init.body)) };
      requests.push(request);
      return (await answer(request)) ?? Response.json(REPLIES[path]);
    },
  });
  return {
    ...session,
    requests,
    answerWith: (next: Answer) => void (answer = next),
    settings: () => session.diary.read(readSettings),
    /** Oldest first. */
    listed: async () => (await session.diary.read((db) => listDisclosures(db, 10_000))).reverse(),
  };
}

export function pictureOf(width: number, height: number) {
  const jpeg = makeJpeg({ width, height }, (x, y) => [x % 256, y % 256, 128]);
  return { width, height, uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}` };
}
