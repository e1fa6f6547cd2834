import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import QRCode from "qrcode";
import sharp from "sharp";

const [WIDTH, HEIGHT] = [640, 480];

export const qrPicture = (text) => QRCode.toBuffer(text, { scale: 8 });

/** Chromium's flags for a camera that films this picture, as a one-frame Y4M video. */
export async function cameraFilming(picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: "contain", background: "white" })
    .flatten({ background: "white" })
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const file = join(mkdtempSync(join(tmpdir(), "flag-league-camera-")), "camera.y4m");
  writeFileSync(
    file,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
      brightness,
      noColour,
    ]),
  );
  return [
    "--use-fake-ui-for-media-stream",
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${file}`,
  ];
}
