import { execFileSync } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

// PostgreSQL refuses to run as root.
const NOBODY = 65534;

/** Starts a cluster that only this user can reach, by its socket, and that ends with this process. Returns its URL. */
export function startThrowawayPostgres(programs, moreOptions = "") {
  const folder = mkdtempSync(join(tmpdir(), "flag-league-pg-"));
  const owner = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (owner.uid) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...options) =>
    execFileSync(join(programs, program), ["-D", join(folder, "data"), ...options], {
      ...owner,
      cwd: folder,
      stdio: "ignore",
    });

  run("initdb", "--auth=trust", "--username=league", "--encoding=UTF8", "--locale=C", "--no-sync");
  run(
    "pg_ctl",
    "start",
    "--wait",
    "-l",
    join(folder, "log"),
    "-o",
    `-k ${folder} -c listen_addresses= -c max_connections=300 ${moreOptions}`,
  );
  process.once("exit", () => {
    run("pg_ctl", "stop", "--mode=immediate");
    rmSync(folder, { recursive: true, force: true });
  });
  return `postgres://league@localhost/postgres?host=${folder}`;
}
