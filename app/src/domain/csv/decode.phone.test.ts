import { decodeFile } from './decode';

const TEXT = 'date,note\n2026-12-01,Crème';

test.each([
  ['UTF-8', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from(TEXT, 'latin1')],
])('%s is read where TextDecoder knows only UTF-8', (_, bytes) => {
  expect(() => new TextDecoder('utf-16le')).toThrow();
  expect(decodeFile(new Uint8Array(bytes)).text).toBe(TEXT);
});
