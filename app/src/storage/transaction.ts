import type { SqlConnection } from '@/ports/sql';

export async function transaction<T>(
  connection: SqlConnection,
  work: () => Promise<T>,
): Promise<T> {
  await connection.run('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.run('COMMIT', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this second error would hide the cause.
    await connection.run('ROLLBACK', []).catch(() => {});
    throw error;
  }
}
