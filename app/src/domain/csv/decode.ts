import { textDecode } from '@borewit/text-codec';
import { Problem } from '../problem';

const SAVE_AS_CSV = 'Save it as CSV first, then choose that file.';

/** How other kinds of file begin, once decoded. */
const OTHER_FILES: [RegExp, string][] = [
  [/^SKINDIRY/, 'This is a Skin Diary backup. Open it with “Import backup” in Settings.'],
  [
    /^PK\x03\x04[^]{26}backup\.daylio/,
    'This is a Daylio backup. In Daylio, export your entries as CSV, then choose that file.',
  ],
  [/^(PK\x03\x04|ÐÏ\x11à)/, `This is an Excel, Numbers or zip file. ${SAVE_AS_CSV}`],
  [/^%PDF/, `This is a PDF. ${SAVE_AS_CSV}`],
  [
    /^(ÿØÿ|‰PNG|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp)/,
    'This is a picture. To put it in your diary, use “Add photos” in Settings.',
  ],
  [/^\s*(\{\s*["\\]|\[\s*[{["]|<[?!a-z])/i, `This is a document, not a table. ${SAVE_AS_CSV}`],
];

export interface DecodedFile {
  text: string;
  /** From a file that isn't Unicode: a word that is wrong unless it is Western European. */
  guessedWord: string | null;
}

function decode(bytes: Uint8Array): DecodedFile {
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes), guessedWord: null };
  } catch {
    // What Excel writes: UTF-16 with a byte-order mark, or else the Windows code page.
    if (bytes[0] === 0xff && bytes[1] === 0xfe)
      return { text: textDecode(bytes, 'utf-16le'), guessedWord: null };
    if (bytes[0] === 0xfe && bytes[1] === 0xff)
      return decode(bytes.map((_, at) => bytes[at ^ 1] ?? 0));
    const text = textDecode(bytes, 'windows-1252');
    return { text, guessedWord: /\w{0,12}[^\0-~][^\s,;"|]{0,12}/.exec(text)?.[0] ?? null };
  }
}

/** The file's text, or a `Problem` that says what the file is instead. */
export function decodeFile(bytes: Uint8Array): DecodedFile {
  const start = decode(bytes.subarray(0, 1000)).text;
  const [, refusal] = OTHER_FILES.find(([signature]) => signature.test(start)) ?? [];
  if (refusal) throw new Problem(refusal);
  const controls = start.match(/[\x00-\x08\x0e-\x1f]/g) ?? [];
  if (controls.length > start.length / 20)
    throw new Problem(`This file doesn’t hold readable text. ${SAVE_AS_CSV}`);
  return decode(bytes);
}
