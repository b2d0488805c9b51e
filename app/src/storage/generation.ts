import { validate as isUuid } from 'uuid';
import type { Device } from '@/ports/device';
import { createDatabase } from './database';
import { createDiary, type Diary } from './diary';
import { migrate, schemaVersion } from './migrate';
import { createSealedFiles } from './sealed-files';
import { VaultError } from './vault-error';
import type { VaultKeys } from './vault-keys';

export type StoragePorts = Pick<Device, 'sql' | 'files' | 'keychain' | 'crypto'>;

const PRAGMAS = [
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

const SEALED_FOLDER = 'files';

const vaultFolder = ({ files }: StoragePorts) => `${files.documents}/vault`;

function pathsOf(ports: StoragePorts, generation: string) {
  const folder = `${vaultFolder(ports)}/${generation}`;
  return { folder, database: `${folder}/diary.db`, sealed: `${folder}/${SEALED_FOLDER}` };
}

export async function listGenerations(ports: StoragePorts): Promise<string[]> {
  return (await ports.files.list(vaultFolder(ports))).filter(isUuid);
}

/** An empty folder is a generation that opens as an empty diary. */
export function makeGeneration(ports: StoragePorts, generation: string): Promise<void> {
  return ports.files.makeFolder(pathsOf(ports, generation).folder);
}

/** Opens the generation that the keys name, creating and migrating it as needed. */
export async function openGeneration(ports: StoragePorts, keys: VaultKeys): Promise<Diary> {
  const { files, sql, crypto } = ports;
  const paths = pathsOf(ports, keys.generation);
  await makeGeneration(ports, keys.generation);
  const connection = await sql.open(paths.database, keys.databaseKey);
  try {
    // The folder of sealed files is made last. A blank database beside it was lost, and isn't new.
    const isEstablished = (await files.list(paths.folder)).includes(SEALED_FOLDER);
    if (isEstablished && (await schemaVersion(connection)) === 0)
      throw new VaultError('unreadable');
    for (const pragma of PRAGMAS) await connection.run(`PRAGMA ${pragma}`, []);
    await migrate(connection);
    if (!isEstablished) await files.makeFolder(paths.sealed);
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }
  const sealed = createSealedFiles(ports, paths.sealed, crypto.decode(keys.fileKey, 'hex'));
  return createDiary(createDatabase(connection), sealed, crypto);
}

export async function removeGeneration(ports: StoragePorts, generation: string): Promise<void> {
  const paths = pathsOf(ports, generation);
  await ports.sql.remove(paths.database);
  await ports.files.remove(paths.folder);
}
