import { readFileSync } from "node:fs";
import sharp from "sharp";

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } }).withMetadata({ orientation: 6 });

/** A decoder ignores what follows the picture, so this makes it as heavy as a real one. */
const padded = (picture: Buffer): Buffer => Buffer.concat([picture], 14 * 1024 * 1024);

/** Pictures that take far more memory to open than to send. */
export const hugePhotos = async () => ({
  fromPhone: padded(await plain(8064, 6048).jpeg({ optimiseCoding: false }).toBuffer()),
  progressive: await plain(6000, 4000).jpeg({ progressive: true }).toBuffer(),
  tooLarge: padded(await plain(12_000, 9000).jpeg({ progressive: true }).toBuffer()),
  /** Enlarged until it covers a square, it comes to 800 MB. */
  sliver: await plain(1024, 1).jpeg().toBuffer(),
});

/** Nothing, for a process that has just ended. */
function readOfProcess(path: string): string {
  try {
    return readFileSync(`/proc/${path}`, "utf8");
  } catch {
    return "";
  }
}

const peakOf = (pid: number | string): number =>
  Number(/VmHWM:\s*(\d+)/.exec(readOfProcess(`${pid}/status`))?.[1] ?? 0) / 1024;

/** On Linux: the process's highest memory, plus the highest of its children together, in megabytes. */
export async function peakMegabytesDuring(pid: number, work: () => Promise<unknown>): Promise<number> {
  let ofChildren = 0;
  const sampler = setInterval(() => {
    const children = readOfProcess(`${pid}/task/${pid}/children`).match(/\d+/g) ?? [];
    ofChildren = Math.max(
      ofChildren,
      children.map(peakOf).reduce((sum, peak) => sum + peak, 0),
    );
  }, 2);
  await work().finally(() => clearInterval(sampler));
  return peakOf(pid) + ofChildren;
}
