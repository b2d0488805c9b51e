import { stillPending, type Controls } from '@skin-diary/stand-ins';
import type { Device } from '@/ports/device';
import type { Sql, SqlConnection, SqlValue } from '@/ports/sql';
import { createDatabase } from '@/storage/database';
import { selectDays } from '@/storage/queries/entries';
import { listProducts } from '@/storage/queries/products';
import { readSettings } from '@/storage/queries/settings';
import * as tables from '@/storage/schema';
import { readKeys } from '@/storage/vault-keys';
import { webCrypto } from './device/crypto';
import { readDisk, storage } from './device/storage';

export type Handle = ReturnType<typeof createHandle>;

declare global {
  interface Window {
    /** How the panel, the tests and the console reach the stand-ins. */
    skinDiary: Handle;
  }
}

/** A database allows one connection, so the handle looks in through the app's own. */
export function watchConnections(watched: Sql) {
  const connections = new Map<string, SqlConnection>();
  const sql: Sql = {
    ...watched,
    async open(uri, keyHex) {
      const connection = await watched.open(uri, keyHex);
      connections.set(uri, connection);
      return connection;
    },
  };
  return { sql, connections };
}

interface HandleParts {
  device: Device;
  controls: Controls;
  connections: Map<string, SqlConnection>;
}

export function createHandle({ device, controls, connections }: HandleParts) {
  async function connection() {
    const keys = await readKeys(storage.keychain);
    const found = [...connections].find(([uri]) => keys && uri.includes(keys.generation));
    if (!found) throw new Error('No diary is open');
    return found[1];
  }

  return {
    controls,
    device,
    storage,
    scheduled: () => stillPending(controls.get().scheduled, Date.now()).sort((a, b) => a.at - b.at),
    sql: async (statement: string, params: SqlValue[] = []) =>
      (await connection()).run(statement, params),
    stored: async () =>
      createDatabase(await connection()).read(async (db) => ({
        days: await selectDays(db, undefined),
        products: await listProducts(db),
        settings: await readSettings(db),
        drafts: (await db.select().from(tables.drafts)).map(({ form }) => form),
        reminders: await db.select().from(tables.reminders),
        periods: await db.select().from(tables.periods).orderBy(tables.periods.startDate),
        reports: await db.select().from(tables.reports),
        disclosures: await db.select().from(tables.disclosures),
      })),
    disk: async () =>
      (await readDisk()).map(({ path, bytes }) => ({
        path,
        base64: webCrypto.encode(bytes, 'base64'),
      })),
    /** React Native's `AppState` follows the page's visibility. */
    setInForeground(inForeground: boolean) {
      Reflect.deleteProperty(document, 'visibilityState');
      if (!inForeground) {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
      }
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
  };
}
