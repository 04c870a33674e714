import initSqlJs from 'sql.js';

/** Returns a LocalDatabase on an in-memory SQLite. */
export async function createMemoryDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async executeScript(sql) {
      database.exec(sql);
    },

    async executeStatement(sql, parameters) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
  };
}
