import { openVault } from '@/storage/vault';
import { createNodeDevice as create, drawSwatch, type NodeDeviceOptions } from '../node';
import { seedDiary, type Seed } from '../seed';

export { makeJpeg } from '../node';

const disposers: (() => void)[] = [];
afterAll(() => disposers.splice(0).forEach((dispose) => dispose()));

/** A phone with nothing on it, removed when the test file ends. */
export function createNodeDevice(options?: NodeDeviceOptions) {
  const phone = create(options);
  disposers.push(phone.dispose);
  return phone;
}

/** A `Session` on real encrypted SQLite. `seeded` holds the seed's completed records. */
export async function openTestSession(options: NodeDeviceOptions & { seed?: Seed } = {}) {
  const phone = createNodeDevice(options);
  const session = { ...phone, diary: await openVault(phone.device) };
  const seed = (records: Seed) => seedDiary(session, records, drawSwatch);
  return { ...session, seed, seeded: options.seed && (await seed(options.seed)) };
}
