// Written from docs/backup-format.md. It shares no code with the app.
import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';

const FRAME = 1_048_592;

function unseal(key, nonce, sealed, associated) {
  const cipher = createDecipheriv('aes-256-gcm', key, nonce);
  cipher.setAAD(associated).setAuthTag(sealed.subarray(-16));
  return Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]);
}

function streamOf(file, password) {
  const header = file.subarray(0, 96);
  const checksum = createHash('sha256').update(header.subarray(0, 64)).digest();
  if (header.toString('utf8', 0, 8) !== 'SKINDIRY') throw new Error('Not a backup');
  if (!checksum.equals(header.subarray(64))) throw new Error('Bad checksum');
  if (header.readUInt32BE(8) !== 1) throw new Error('Not version 1');

  const salt = header.subarray(16, 48);
  const key = pbkdf2Sync(password.normalize('NFC'), salt, header.readUInt32BE(12), 32, 'sha512');
  unseal(key, Buffer.alloc(12, 0xff), header.subarray(48, 64), header.subarray(0, 48));

  const pieces = [];
  for (let start = 96; start < file.length; start += FRAME) {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(pieces.length, 7);
    nonce[11] = start + FRAME >= file.length ? 1 : 0;
    pieces.push(unseal(key, nonce, file.subarray(start, start + FRAME), header));
  }
  return Buffer.concat(pieces);
}

export function readBackup(bytes, password) {
  let rest = streamOf(Buffer.from(bytes), password);
  function block() {
    const body = rest.subarray(4, 4 + rest.readUInt32BE(0));
    rest = rest.subarray(4 + body.length);
    return body;
  }

  const manifest = JSON.parse(block().toString());
  const records = [];
  while (rest.length > 0) {
    const { type, data } = JSON.parse(block().toString());
    const length = data.hasPdf ? 1 : 2 * (data.photos?.length ?? 0);
    records.push({ type, data, files: Array.from({ length }, block) });
  }
  return { ...manifest, records };
}
