import { apiErrorSchema, REQUEST_TIMEOUT_MS } from '@skin-diary/contract';
import type { z } from 'zod';
import { CallFailure, refusalOf } from '@/domain/ai/call-failure';
import type { Disclosure } from '@/domain/ai/disclosure';
import type { Settings } from '@/domain/settings';
import type { Network } from '@/ports/network';
import { newId } from '@/storage/ids';
import { deleteDisclosure, insertDisclosure } from '@/storage/queries/disclosures';
import { putSettings, readSettings } from '@/storage/queries/settings';
import { withDeadline } from './deadline';
import type { Session } from './session';

export interface Endpoint<Reply> extends Pick<Disclosure, 'feature' | 'content'> {
  path: string;
  reply: z.ZodType<Reply>;
}

interface Call<Reply> extends Endpoint<Reply> {
  /** Throws unless these settings allow the call. Returns the body, if the call has one. */
  admit(settings: Settings): object | undefined;
  signal?: AbortSignal;
}

function jsonOf(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function dropped(): never {
  throw new CallFailure('dropped');
}

async function exchange<Reply>(network: Network, endpoint: Endpoint<Reply>, init: RequestInit) {
  const response = await network.fetch(network.apiUrl + endpoint.path, init).catch(dropped);
  const body = jsonOf(await response.text().catch(dropped));
  if (!response.ok) throw refusalOf(response.status, apiErrorSchema.safeParse(body).data);
  const reply = endpoint.reply.safeParse(body);
  if (!reply.success) throw new CallFailure('incomplete');
  return reply.data;
}

/** The app's only way to its server. A call that can't be put on record first is not made. */
export async function callApi<Reply>(
  { device, diary }: Session,
  call: Call<Reply>,
): Promise<Reply> {
  const { feature, content, signal: cancel } = call;
  const admit = (settings: Settings) => {
    if (cancel?.aborted) throw new CallFailure('cancelled');
    return call.admit(settings);
  };
  if (!(await device.network.isOnline())) throw new CallFailure('offline');

  const id = newId(device.crypto);
  // No screen shows the token, so the reads that follow the settings need not hear of it.
  const token = await diary.write(['disclosures'], async (db) => {
    const settings = await readSettings(db);
    admit(settings);
    const installToken = settings.installToken ?? newId(device.crypto);
    if (!settings.installToken) await putSettings(db, { installToken });
    await insertDisclosure(db, { id, feature, content, sentAt: new Date().toISOString() });
    return installToken;
  });

  // Writing takes time, so the settings are read again, with no pause between that and sending.
  let body: object | undefined;
  try {
    body = admit(await diary.read(readSettings));
  } catch (refusal) {
    await diary.write(['disclosures'], (db) => deleteDisclosure(db, id));
    throw refusal;
  }
  const request: RequestInit = {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${token}`,
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    // A redirect would hand the same body to a host that the person never agreed to.
    redirect: 'error',
  };
  return withDeadline(
    REQUEST_TIMEOUT_MS,
    (signal) => exchange(device.network, call, { ...request, signal }),
    cancel,
  );
}
