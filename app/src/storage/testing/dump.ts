import { getTableName } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import * as schema from '../schema';
import { thumbnailOf } from '../sealed-files';

const digest = (bytes) => createHash('sha256').update(bytes).digest('hex');
const byText = (one, other) => (JSON.stringify(one) < JSON.stringify(other) ? -1 : 1);

/** Every row of every table, with each file's name replaced by a digest of its plain bytes. */
export async function dumpDiary(diary) {
  const contentOf = async (name) => digest(await diary.files.read(name));
  async function withContents(row) {
    if (row.filePath) {
      const { filePath, ...rest } = row;
      const [file, thumbnail] = await Promise.all([filePath, thumbnailOf(filePath)].map(contentOf));
      return { ...rest, file, thumbnail };
    }
    if (row.form)
      return { ...row.form, photos: await Promise.all(row.form.photos.map(withContents)) };
    return row.pdfPath ? { ...row, pdfPath: await contentOf(row.pdfPath) } : row;
  }

  const dump = {};
  for (const table of Object.values(schema)) {
    if (table === schema.looseFiles) continue;
    const rows = await diary.read((db) => db.select().from(table));
    dump[getTableName(table)] = await Promise.all(rows.sort(byText).map(withContents));
  }
  return dump;
}

/** How many sealed files the dumped diary refers to. */
export function filesNeeded({ photos, drafts, reports }) {
  const shots = [...photos, ...drafts.flatMap((draft) => draft.photos)];
  return 2 * shots.length + reports.filter((report) => report.pdfPath).length;
}

/** Each file under a folder, by its path from there. */
export function readTree(folder) {
  const paths = existsSync(folder) ? [...readdirSync(folder, { recursive: true })].sort() : [];
  return Object.fromEntries(
    paths
      .filter((path) => statSync(`${folder}/${path}`).isFile())
      .map((path) => [path, readFileSync(`${folder}/${path}`)]),
  );
}

export const sealedFilesOf = ({ folder }) =>
  Object.keys(readTree(folder)).filter((path) => path.includes('/files/'));

export const generationsOf = ({ device: { files } }) => files.list(`${files.documents}/vault`);

/** All that the phone has stored, to show that something changed none of it. */
export async function storedState({ folder, device }) {
  const files = Object.entries(readTree(`${folder}/documents`));
  return {
    keys: await device.keychain.read(),
    files: files.map(([path, bytes]) => [path, digest(bytes)]),
  };
}
