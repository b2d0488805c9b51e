import Database from 'better-sqlite3-multiple-ciphers';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let folder;
const connections = [];

afterAll(() => {
  connections.forEach((connection) => connection.close());
  if (folder) rmSync(folder, { recursive: true });
});

export const sqlite = {
  hasCipher: true,
  /** Where the database that the app knows by this address really is. */
  pathOf: (uri) =>
    join((folder ??= mkdtempSync(join(tmpdir(), 'skin-diary-'))), encodeURIComponent(uri)),
  openCount: () => connections.filter(({ open }) => open).length,
};

class NativeDatabase {
  constructor(uri) {
    this.uri = uri;
  }
  async initAsync() {
    this.connection = new Database(sqlite.pathOf(this.uri), { timeout: 0 });
    connections.push(this.connection);
    this.connection.exec("PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4");
  }
  async execAsync(source) {
    this.connection.exec(source);
  }
  async prepareAsync(statement, source) {
    const isVersion = source === 'PRAGMA cipher_version' && sqlite.hasCipher;
    statement.prepared = this.connection.prepare(isVersion ? "SELECT '4.7.0 community'" : source);
  }
  async closeAsync() {
    if (!this.connection.open) throw new Error('Access to closed resource');
    this.connection.close();
  }
}

class NativeStatement {
  /** Steps once, so the first row comes back here and the others from `getAllAsync`. */
  async runAsync(_database, params) {
    // Android binds whole numbers as integers. iOS binds every number as a float.
    const values = Object.values(params).map((value) =>
      process.env.EXPO_OS === 'android' && Number.isInteger(value) ? BigInt(value) : value,
    );
    try {
      if (!this.prepared.reader) this.prepared.run(values);
      const rows = this.prepared.reader ? this.prepared.raw().all(values) : [];
      this.rows = Array.from(rows, (row) => Array.from(row));
      return { firstRowValues: this.rows.shift() ?? [] };
    } catch (error) {
      this.hasFailed = true;
      throw new Error(error.message);
    }
  }
  async getColumnNamesAsync() {
    return this.prepared.columns().map(({ name }) => name);
  }
  async getAllAsync() {
    return this.rows;
  }
  async finalizeAsync() {
    if (this.hasFailed) throw new Error("Calling the 'finalizeAsync' function has failed");
  }
}

/** The native half of expo-sqlite, on real encrypted SQLite. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => {},
};
