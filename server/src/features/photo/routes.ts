import fastifyMultipart from "@fastify/multipart";
import { badInput, endpoints, LIMITS } from "@flag-league/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type * as z from "zod";
import { found } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { newId } from "../../platform/ids";
import { requireAcquaintance } from "../account/people";
import { changeProfile } from "../account/profile";

const PHOTO_SIDE = 512;
const PHOTO_FORMATS = ["Jpeg", "Png", "Webp", "Nsgif", "Heif"];

/** Loaded on first use, since libvips takes more memory than the rest of an idle server. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // An SVG or a PDF is a program of sorts, and no photo.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: PHOTO_FORMATS.map((format) => `VipsForeignLoad${format}Buffer`) });
  return sharp;
}

/** Turns the picture upright and square. sharp writes none of the original's metadata, its location included. */
async function toPortrait(upload: Buffer): Promise<Buffer> {
  const sharp = await loadSharp();
  try {
    const image = sharp(upload, { limitInputPixels: LIMITS.photoPixels, autoOrient: true });
    return await image.resize(PHOTO_SIDE, PHOTO_SIDE).webp().toBuffer();
  } catch (error) {
    if (String(error).includes("pixel limit")) {
      throw badInput(
        "too_many_pixels",
        `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
        "photo",
      );
    }
    throw badInput("not_an_image", "That file is not an image. Choose a JPEG, PNG or WebP photo.", "photo");
  }
}

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  const missing = badInput("no_file", "Send the photo as the one file of a multipart form.", "photo");
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
  }
  throw missing;
}

export async function photoRoutes(
  app: FastifyInstance,
  { route, rawRoute, store, throttles }: Router,
): Promise<void> {
  await app.register(fastifyMultipart, { limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 } });

  const replacePhoto = (userId: string, image?: Buffer) =>
    store.write(async ({ db, lock }) => {
      await lock("user", userId);
      const photoId = image ? newId() : null;
      await db.deleteFrom("photos").where("userId", "=", userId).execute();
      if (image && photoId) await db.insertInto("photos").values({ id: photoId, userId, image }).execute();
      return changeProfile(db, userId, { photoId });
    });

  route(endpoints.savePhoto, async ({ actor, request }) => {
    await throttles.spend("photosPerUser", actor.userId);
    return replacePhoto(actor.userId, await toPortrait(await uploadOf(request)));
  });

  route(endpoints.removePhoto, ({ actor }) => replacePhoto(actor.userId));

  rawRoute({
    method: "GET",
    url: "/photos/:id",
    schema: { summary: "A profile photo, as WebP", params: endpoints.player.params },
    async handler({ params, caller }, reply) {
      const { id } = params as z.output<typeof endpoints.player.params>;
      const photo = found(
        await store.db.selectFrom("photos").selectAll().where("id", "=", id).executeTakeFirst(),
        "photo",
      );
      await requireAcquaintance(store.db, caller, photo.userId);
      return reply.type("image/webp").header("cache-control", "private, max-age=86400").send(photo.image);
    },
  });
}
