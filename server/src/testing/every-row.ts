/** All that a database holds, as sorted text for each table, to compare with another moment. */
export async function everyRowOf(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows
      .map((row) => JSON.stringify(row))
      .sort()
      .join("\n");
  }
  return tables;
}
