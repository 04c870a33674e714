import { DomainError } from '@gwiji/domain';
import { parse, stringify } from 'superjson';
import type { LocalDatabase, SqlValue } from '../../services/localDatabase';

export type TableName = 'cached_media' | 'cached_queries' | 'chat_drafts' | 'drafts' | 'outbox';

/** One user's rows of a key-value table. Values may contain Dates. */
export class JsonTable {
  private isClosed = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly tableName: TableName,
    private readonly uid: string,
  ) {}

  async getValue<T>(key: string): Promise<T | null> {
    const [row] = await this.executeStatement(
      `SELECT json FROM ${this.tableName} WHERE uid = ? AND key = ?`,
      key,
    );
    return row ? parse<T>(row.json) : null;
  }

  /** Returns the values in the order in which their keys were first set. */
  async listValues<T>(): Promise<T[]> {
    const rows = await this.executeStatement(
      `SELECT json FROM ${this.tableName} WHERE uid = ? ORDER BY rowid`,
    );
    return rows.map(({ json }) => parse<T>(json));
  }

  async setValue(key: string, value: unknown): Promise<void> {
    if (this.isClosed) return;
    await this.executeStatement(
      `INSERT INTO ${this.tableName} (uid, key, json) VALUES (?, ?, ?) ON CONFLICT (uid, key) DO UPDATE SET json = excluded.json`,
      key,
      stringify(value),
    );
  }

  async deleteValue(key: string): Promise<void> {
    await this.executeStatement(`DELETE FROM ${this.tableName} WHERE uid = ? AND key = ?`, key);
  }

  async clearValues(): Promise<void> {
    await this.executeStatement(`DELETE FROM ${this.tableName} WHERE uid = ?`);
  }

  /** Deletes the user's rows and ignores later writes, which a late snapshot could otherwise make. */
  async clearAndClose(): Promise<void> {
    this.isClosed = true;
    await this.clearValues();
  }

  /** Binds the uid to the first placeholder of `sql`. */
  private async executeStatement(sql: string, ...parameters: SqlValue[]): Promise<{ json: string }[]> {
    try {
      return await this.database.executeStatement(sql, [this.uid, ...parameters]);
    } catch (error) {
      throw new DomainError('localStorageFailed', `Statement on table ${this.tableName} failed: ${error}`);
    }
  }
}
