import { joined } from '@/lib/bytes';
import type { Crypto } from '@/ports/crypto';
import type { FileReader } from '@/ports/files';
import { BackupError } from './backup-error';
import { startsWith, uint32, uint32At } from './bytes';

const MAGIC = new TextEncoder().encode('SKINDIRY');
const ZIP_MAGIC = Uint8Array.of(0x50, 0x4b, 3, 4);
const VERSION = 1;
const ITERATIONS = 200_000;
const MAX_ITERATIONS = 2_000_000;

/** Where each field starts. docs/backup-format.md describes them. */
const AT = { version: 8, iterations: 12, salt: 16, check: 48, checksum: 64, end: 96 };

/** No frame can have this nonce. */
const CHECK_NONCE = new Uint8Array(12).fill(0xff);

/** What every frame is sealed with: the password's key, and the header as associated data. */
export interface FrameKey {
  key: Uint8Array;
  associated: Uint8Array;
}

function deriveKey(crypto: Crypto, password: string, header: Uint8Array) {
  return crypto.deriveKey(
    new TextEncoder().encode(password.normalize('NFC')),
    header.subarray(AT.salt, AT.check),
    uint32At(header, AT.iterations),
  );
}

export async function createHeader(crypto: Crypto, password: string): Promise<FrameKey> {
  const header = new Uint8Array(AT.end);
  header.set([...MAGIC, ...uint32(VERSION), ...uint32(ITERATIONS)]);
  header.set(crypto.randomBytes(AT.check - AT.salt), AT.salt);
  const key = await deriveKey(crypto, password, header);
  const associated = header.subarray(0, AT.check);
  const check = await crypto.encrypt({ key, nonce: CHECK_NONCE, data: [], associated });
  header.set(joined(check), AT.check);
  header.set(await crypto.sha256(header.subarray(0, AT.checksum)), AT.checksum);
  return { key, associated: header };
}

/** Checks all that can be checked without the password. */
export async function readHeader(crypto: Crypto, file: FileReader): Promise<Uint8Array> {
  if (file.size === 0) throw new BackupError('empty');
  const header = await file.read(AT.end);
  if (startsWith(header, ZIP_MAGIC)) throw new BackupError('zipped');
  const hasMagic = startsWith(MAGIC, header.subarray(0, MAGIC.length));
  // Summed with the right magic, so that a backup damaged just there is still known as one.
  const summed = Uint8Array.of(...MAGIC, ...header.subarray(MAGIC.length, AT.checksum));
  const hasChecksum = startsWith(header.subarray(AT.checksum), await crypto.sha256(summed));
  if (!hasMagic && !hasChecksum) throw new BackupError('not-a-backup');
  if (!hasMagic || !hasChecksum) throw new BackupError('damaged');

  const version = uint32At(header, AT.version);
  const iterations = uint32At(header, AT.iterations);
  if (version > VERSION) throw new BackupError('newer');
  if (version < 1 || iterations < ITERATIONS || iterations > MAX_ITERATIONS) {
    throw new BackupError('damaged');
  }
  return header;
}

export async function unlockHeader(
  crypto: Crypto,
  header: Uint8Array,
  password: string,
): Promise<FrameKey> {
  const key = await deriveKey(crypto, password, header);
  const opened = await crypto.decrypt({
    key,
    nonce: CHECK_NONCE,
    data: header.subarray(AT.check, AT.checksum),
    associated: header.subarray(0, AT.check),
  });
  if (!opened) throw new BackupError('wrong-password');
  return { key, associated: header };
}
