import {
  AI_IMAGE_LONG_EDGE,
  labelReplySchema,
  textReplySchema,
  type LabelReply,
  type PhotoRequest,
  type SummaryRequest,
} from '@skin-diary/contract';
import { CallFailure } from '@/domain/ai/call-failure';
import { consentedAt } from '@/domain/ai/consent';
import type { Shot } from '@/domain/photos/photo';
import { Problem } from '@/domain/problem';
import type { Picture } from '@/ports/images';
import { callApi, type Endpoint } from '../api';
import { photoDataUri } from '../photos/photo';
import type { Session } from '../session';

const prose = textReplySchema.transform(({ text }) => text.trim()).refine((text) => text !== '');

const SUMMARY: Endpoint<string> = {
  path: '/ai/summary',
  feature: 'summary',
  content: 'text',
  reply: prose,
};
const PHOTO_ANALYSIS: Endpoint<string> = {
  path: '/ai/photo-analysis',
  feature: 'photo-analysis',
  content: 'photo',
  reply: prose,
};
const LABEL: Endpoint<LabelReply> = {
  path: '/ai/label',
  feature: 'label',
  content: 'photo',
  reply: labelReplySchema,
};

/** The consent gate: the only way to `/ai/*`. It goes by the stored consents, never a screen's. */
function send<Reply>(
  session: Session,
  endpoint: Endpoint<Reply>,
  payload: SummaryRequest | Pick<PhotoRequest, 'image'>,
  signal: AbortSignal,
): Promise<Reply> {
  return callApi(session, {
    ...endpoint,
    signal,
    admit(settings): SummaryRequest | PhotoRequest {
      if (!consentedAt(settings, 'general')) throw new CallFailure('no-consent');
      if (!('image' in payload)) return { stats: payload.stats, notes: payload.notes };
      const photoConsentAt = consentedAt(settings, 'photo');
      if (!photoConsentAt) throw new CallFailure('no-photo-consent');
      return { image: payload.image, photoConsentAt };
    },
  });
}

/** A smaller copy in base64. Redrawing it also drops the place, time and camera from the file. */
async function smallCopy({ device }: Session, { uri, width, height }: Picture): Promise<string> {
  const scale = Math.min(1, AI_IMAGE_LONG_EDGE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const jpeg = await device.images
    .toJpeg(uri, { size: { width: scaled(width), height: scaled(height) }, quality: 0.85 })
    .catch(() => {
      throw new Problem('This photo couldn’t be opened, so nothing was sent.');
    });
  return device.crypto.encode(jpeg, 'base64');
}

export function summarise(
  session: Session,
  request: SummaryRequest,
  signal: AbortSignal,
): Promise<string> {
  return send(session, SUMMARY, request, signal);
}

/** `feature` is the one under which the photo is listed as having left the phone. */
export async function describePhoto(
  session: Session,
  { filePath, width, height }: Shot,
  signal: AbortSignal,
  feature = PHOTO_ANALYSIS.feature,
): Promise<string> {
  const uri = await photoDataUri(session, filePath, 'full');
  const image = await smallCopy(session, { uri, width, height });
  return send(session, { ...PHOTO_ANALYSIS, feature }, { image }, signal);
}

export async function readLabel(
  session: Session,
  picture: Picture,
  signal: AbortSignal,
): Promise<LabelReply> {
  return send(session, LABEL, { image: await smallCopy(session, picture) }, signal);
}
