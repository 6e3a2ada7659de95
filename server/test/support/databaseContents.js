import { selectRows } from '../../src/database/connection.js';

/** Returns each row of each table of each schema as text, by the table's qualified name. */
export async function readAllRows() {
  const tables = await selectRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const rows = await selectRows(`SELECT records::text AS text FROM ${name} AS records`);
    rowsByTable[name] = rows.map(({ text }) => text);
  }
  return rowsByTable;
}

/** Returns the names of the tables that have one of `values` anywhere in a row. */
export async function findTablesContaining(values) {
  return Object.entries(await readAllRows())
    .filter(([, rows]) => rows.some((row) => values.some((value) => row.includes(value))))
    .map(([name]) => name);
}
