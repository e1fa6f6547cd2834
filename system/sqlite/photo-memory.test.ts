import { expect, test } from "vitest";
import { uploadPhoto } from "../../server/src/testing/photo";
import { newUser, verdict } from "../../server/src/testing/small-league";
import { builtServer } from "../support/built-server";
import { hugePhotos, peakMegabytesDuring } from "../support/huge-photos";

test.runIf(process.platform === "linux")(
  "48 megapixels are taken, larger or deceptive pictures are refused, and the server stays under 400 MB",
  async () => {
    const server = await builtServer();
    const { fromPhone, progressive, tooLarge, sliver } = await hugePhotos();
    const upload = async (photo) => verdict(uploadPhoto(await newUser(server), photo));
    const peak = await peakMegabytesDuring(server.process.pid, async () => {
      const answers = await Promise.all(
        [fromPhone, progressive, sliver, ...Array(4).fill(tooLarge)].map(upload),
      );
      expect(answers).toEqual(["200", "200", ...Array(5).fill("400 too_many_pixels")]);
    });
    expect(peak).toBeLessThan(400);
  },
);
