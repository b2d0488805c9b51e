import { v4 } from 'uuid';
import type { Crypto } from '@/ports/crypto';

export function newId(crypto: Crypto): string {
  return v4({ random: crypto.randomBytes(16) });
}
