import { execFile, type ExecFileException } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { badInput, LIMITS } from "@flag-league/domain";
import { createTurns } from "../../platform/turns";

/** The build copies it beside the bundle. */
const PROGRAM = fileURLToPath(new URL("portrait-process.mjs", import.meta.url));
const LONGEST_DECODE_MS = 20_000;

/** One picture at a time, so that the limit on one bounds the server's memory. */
const decoder = createTurns(1);

function refuseIfKilled(error: ExecFileException): never {
  if (error.signal !== "SIGKILL") throw error;
  const { pixels, progressivePixels } = LIMITS.photoDecoding;
  const most = `${pixels / 1e6} megapixels, or ${progressivePixels / 1e6} if it is progressive`;
  throw badInput(
    "too_many_pixels",
    `That picture is too large to open. Choose a JPEG of at most ${most}.`,
    "photo",
  );
}

/** The picture in that file, upright, square and small. */
export async function toPortrait(path: string): Promise<Buffer> {
  const command = [PROGRAM, JSON.stringify({ path, ...LIMITS.photoDecoding })];
  const options = { encoding: "buffer", timeout: LONGEST_DECODE_MS, killSignal: "SIGKILL" } as const;
  const { stdout } = await decoder
    .take("photos", () => promisify(execFile)(process.execPath, command, options))
    .catch(refuseIfKilled);
  if (stdout.length > 0) return stdout;
  throw badInput("not_an_image", "That file is not an image. Choose a JPEG, PNG or WebP photo.", "photo");
}
