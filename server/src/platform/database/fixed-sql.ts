import { CompiledQuery, sql, type DialectAdapter, type RawBuilder } from "kysely";
import type { Db } from "./tables";

type Texts = Map<string | TemplateStringsArray, string>;

/** The texts hold only placeholders, which each dialect writes in its own way. */
const textsByDialect = new WeakMap<DialectAdapter, Texts>();

/** Building a statement costs more than running it, so each `shape` is built once and then given its values. */
export async function runFixed<Row>(
  db: Db,
  shape: string | TemplateStringsArray,
  build: () => RawBuilder<unknown>,
  values: unknown[],
): Promise<Row[]> {
  const { adapter } = db.getExecutor();
  const texts: Texts = textsByDialect.get(adapter) ?? new Map();
  let text = texts.get(shape);
  if (!text) {
    text = build().compile(db).sql;
    textsByDialect.set(adapter, texts.set(shape, text));
  }
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}

/** A template tag for the few statements that every play runs. Anything else uses the query builder. */
export const fixedSql =
  <Row = never>(db: Db) =>
  (parts: TemplateStringsArray, ...values: (string | number | null)[]): Promise<Row[]> =>
    runFixed(db, parts, () => sql(parts, ...values), values);
