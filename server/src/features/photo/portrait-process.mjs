// Writes one upload's portrait to standard output. A small file can unpack to gigabytes in ways that its header
// does not show, so this is a process of its own, which ends itself once it has taken too much memory.
import sharp from "sharp";

const SIDE = 512;
const FORMATS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"];

const { path, pixels, progressivePixels, memoryBytes } = JSON.parse(process.argv[2]);

// process.exit would wait for the decoder's thread.
const refuseAsTooLarge = () => process.kill(process.pid, "SIGKILL");
setInterval(() => process.memoryUsage.rss() > memoryBytes && refuseAsTooLarge(), 2).unref();

sharp.concurrency(1);
// An SVG or a PDF is a program of sorts, and no photo.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: FORMATS.map((format) => `VipsForeignLoad${format}File`) });

async function portrait() {
  const image = sharp(path, { limitInputPixels: false, autoOrient: true });
  const { width, height, isProgressive } = await image.metadata();
  if (width * height > (isProgressive ? progressivePixels : pixels)) refuseAsTooLarge();
  // sharp writes none of the original's metadata, its location included.
  return image.resize(SIDE, SIDE).webp().toBuffer();
}

// No output means that it was no picture.
process.stdout.write(await portrait().catch(() => ""));
