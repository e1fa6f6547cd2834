import type Database from "better-sqlite3";
import type { Db } from "./tables";

type Write = {
  work: (db: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
};

const LARGEST_GROUP = 64;

/**
 * Lets writes that arrive together share one sync to disk. Each has its own savepoint, so a refusal undoes
 * only itself, and none is answered before the whole group is durable.
 */
export function groupCommits(db: Db, connection: Database.Database, assertNotLost: () => void) {
  const waiting: Write[] = [];
  const step = (text: string) => {
    const statement = connection.prepare(text);
    return () => statement.run();
  };
  const [begin, commit, rollBack] = [step("begin immediate"), step("commit"), step("rollback")];
  const [mark, release, backToMark] = [
    step("savepoint write"),
    step("release write"),
    step("rollback to write"),
  ];

  async function attempt(held: Db, write: Write): Promise<() => void> {
    mark();
    try {
      const result = await write.work(held);
      release();
      return () => write.resolve(result);
    } catch (error) {
      // A full disk ends the whole transaction, and with it the writes before this one.
      if (!connection.inTransaction) throw error;
      backToMark();
      release();
      return () => write.reject(error);
    }
  }

  async function commitGroup(held: Db): Promise<void> {
    const group = waiting.splice(0, LARGEST_GROUP);
    if (waiting.length > 0) schedule();
    try {
      begin();
      const answers = [];
      for (const write of group) answers.push(await attempt(held, write));
      commit();
      assertNotLost();
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of group) write.reject(error);
      if (connection.inTransaction) rollBack();
    }
  }

  function schedule(): void {
    setImmediate(() => void db.connection().execute(commitGroup));
  }

  return <Result>(work: (db: Db) => Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve: resolve as Write["resolve"], reject }) === 1) schedule();
    });
}
