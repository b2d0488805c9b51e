import type { SqlConnection } from '@/ports/sql';
import { MIGRATIONS } from './migrations';
import { transaction } from './transaction';
import { VaultError } from './vault-error';

export async function schemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.run('PRAGMA user_version', []);
  return Number(row?.[0]);
}

/** Applies each missing migration in its own transaction. */
export async function migrate(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const current = await schemaVersion(connection);
  if (current > migrations.length) throw new VaultError('newer');

  // With foreign keys on, rebuilding a table would cascade-delete the rows that refer to it.
  await connection.run('PRAGMA foreign_keys = OFF', []);
  for (const [index, statements] of migrations.entries()) {
    if (index < current) continue;
    await transaction(connection, async () => {
      for (const statement of statements) await connection.run(statement, []);
      const broken = await connection.run('PRAGMA foreign_key_check', []);
      if (broken.length > 0) throw new Error(`Migration ${index + 1} breaks a foreign key`);
      await connection.run(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
  await connection.run('PRAGMA foreign_keys = ON', []);
}
