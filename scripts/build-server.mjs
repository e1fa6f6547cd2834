import { copyFileSync, readFileSync, rmSync } from "node:fs";
import { build } from "esbuild";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

rmSync("dist/server", { recursive: true, force: true });
await build({
  entryPoints: ["server/src/cli/cli.ts"],
  outdir: "dist/server",
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(dependencies),
});
copyFileSync("server/src/features/photo/portrait-process.mjs", "dist/server/portrait-process.mjs");
