import { existsSync, readdirSync, realpathSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";

const DEBIAN_POSTGRES = "/usr/lib/postgresql";

const onPath = (names, moreFolders = []) =>
  [...(process.env.PATH ?? "").split(delimiter), ...moreFolders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM ?? onPath(["chromium", "chromium-browser", "google-chrome"]);

export const findNginx = () => onPath(["nginx"], ["/usr/sbin"]);

/** WebKit's WebDriver, if there is also a virtual display to run it on. */
export const findWebKit = () => onPath(["xvfb-run"]) && onPath(["WebKitWebDriver"]);

/** The folder that holds PostgreSQL's server programs. Debian keeps it off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const initdb = onPath(
    ["initdb"],
    versions.map((version) => join(DEBIAN_POSTGRES, version, "bin")),
  );
  return initdb && dirname(realpathSync(initdb));
}
