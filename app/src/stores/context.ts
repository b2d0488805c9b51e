import type { Format } from '@/domain/format';
import { requiredContext } from '@/lib/required-context';
import type { Device } from '@/ports/device';
import type { Session } from '@/services/session';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
export const [SessionContext, useSession] = requiredContext<Session>('Session');

/** Dates and times in the phone's locale. */
export const [FormatContext, useFormat] = requiredContext<Format>('Format');
