import type { Sleep } from '@/ports/sleep';

export const sleep: Sleep;
