import { lengthOf } from '@/lib/bytes';
import type { Crypto } from '@/ports/crypto';
import type { FileReader, FileWriter } from '@/ports/files';
import { BackupError } from './backup-error';
import { uint32 } from './bytes';
import type { FrameKey } from './header';

const FRAME_BYTES = 1024 * 1024;
const TAG_BYTES = 16;

/** Ties a frame to its place, so that none can be moved, dropped or passed off as the last. */
function nonceOf(index: number, isLast: boolean): Uint8Array {
  const nonce = new Uint8Array(12);
  nonce.set([...uint32(index), Number(isLast)], 7);
  return nonce;
}

export type FrameWriter = ReturnType<typeof writeFrames>;

/** Encrypts the stream that follows the header, holding one frame at a time. */
export function writeFrames(crypto: Crypto, file: FileWriter, key: FrameKey) {
  const frame = new Uint8Array(FRAME_BYTES);
  let filled = 0;
  let index = 0;
  let size = key.associated.length;

  async function flush(isLast: boolean) {
    const nonce = nonceOf(index++, isLast);
    const sealed = await crypto.encrypt({ ...key, nonce, data: [frame.subarray(0, filled)] });
    filled = 0;
    size += lengthOf(sealed);
    for (const part of sealed) await file.write(part);
  }

  return {
    async write(bytes: Uint8Array) {
      for (let offset = 0; offset < bytes.length;) {
        if (filled === FRAME_BYTES) await flush(false);
        const part = bytes.subarray(offset, offset + FRAME_BYTES - filled);
        frame.set(part, filled);
        filled += part.length;
        offset += part.length;
      }
    },
    /** Writes the last frame and returns the size of the file. */
    async end() {
      await flush(true);
      return size;
    },
  };
}

export type FrameReader = ReturnType<typeof readFrames>;

/** Decrypts the stream that follows the header. It hands out no byte that isn't verified. */
export function readFrames(crypto: Crypto, file: FileReader, key: FrameKey) {
  let unread = file.size - key.associated.length;
  let frame: Uint8Array = new Uint8Array();
  let index = 0;

  async function nextFrame() {
    const data = await file.read(FRAME_BYTES + TAG_BYTES);
    if (data.length <= TAG_BYTES) throw new BackupError('damaged');
    unread -= data.length;
    const plain = await crypto.decrypt({ ...key, nonce: nonceOf(index++, unread === 0), data });
    if (!plain) throw new BackupError('damaged');
    return plain;
  }

  return {
    /** Exactly `length` bytes, as a view into each frame that holds some of them. */
    async read(length: number) {
      const parts: Uint8Array[] = [];
      for (let missing = length; missing > 0;) {
        if (frame.length === 0) frame = await nextFrame();
        const part = frame.subarray(0, missing);
        frame = frame.subarray(part.length);
        missing -= part.length;
        parts.push(part);
      }
      return parts;
    },
    isAtEnd: () => unread === 0 && frame.length === 0,
    shareRead: () => 1 - (unread + frame.length) / file.size,
  };
}
