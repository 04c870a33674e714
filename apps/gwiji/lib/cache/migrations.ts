import type { LocalDatabase } from '../../services/localDatabase';

/** Entry `n` upgrades `user_version` from `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE cached_queries (uid TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (uid, key));
   CREATE TABLE drafts (uid TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (uid, key));
   CREATE TABLE outbox (uid TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (uid, key));`,
  `CREATE TABLE cached_media (uid TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (uid, key));
   CREATE TABLE chat_drafts (uid TEXT NOT NULL, key TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (uid, key));`,
];

export async function migrateDatabase(database: LocalDatabase): Promise<void> {
  const [versionRow] = await database.executeStatement<{ user_version: number }>('PRAGMA user_version', []);
  const pendingMigrations = MIGRATIONS.slice(versionRow?.user_version);
  if (pendingMigrations.length === 0) return;

  await database.executeScript('BEGIN');
  try {
    await database.executeScript(
      `${pendingMigrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`,
    );
  } catch (error) {
    await database.executeScript('ROLLBACK');
    throw error;
  }
}
