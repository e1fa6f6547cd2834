import type { Compilable, CompiledQuery } from "kysely";
import type { Db } from "./tables";

const MARK = "\u0000";

/**
 * Builds a query once, with a marker in the place of each argument, and from then on only fills them in.
 * Building costs several times what running does, which matters on the path that every play takes.
 */
export function prepared<Args extends object, Row>(build: (db: Db, args: Args) => Compilable<Row>) {
  let built: { query: CompiledQuery<Row>; names: (keyof Args | undefined)[] } | undefined;

  function buildOnce(db: Db) {
    const query = build(db, new Proxy({}, { get: (_, name: string) => MARK + name }) as Args).compile();
    const nameOf = (value: unknown) =>
      typeof value === "string" && value.startsWith(MARK) ? value.slice(1) : undefined;
    return { query, names: query.parameters.map(nameOf) as (keyof Args | undefined)[] };
  }

  return async (db: Db, args: Args): Promise<Row[]> => {
    // A process talks to one kind of database, so the text never differs.
    const { query, names } = (built ??= buildOnce(db));
    const parameters = names.map((name, index) => (name ? args[name] : query.parameters[index]));
    return (
      await db.executeQuery<Row>({ sql: query.sql, queryId: query.queryId, query: query.query, parameters })
    ).rows;
  };
}
