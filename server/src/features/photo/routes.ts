import fastifyMultipart from "@fastify/multipart";
import { endpoints, LIMITS, type Actor } from "@flag-league/domain";
import type { FastifyInstance } from "fastify";
import { found } from "../../platform/http/access";
import type { Router } from "../../platform/http/router";
import { newId } from "../../platform/ids";
import { requireAcquaintance } from "../account/people";
import { changeProfile, profileChanged } from "../account/profile";
import { toPortrait } from "./portrait";
import { createUploads } from "./upload";

const PHOTO_FILE = {
  method: "GET",
  path: "/photos/:id",
  summary: "A profile photo, as WebP",
  params: endpoints.player.params,
} as const;

export async function photoRoutes(
  app: FastifyInstance,
  { route, rawRoute, store, throttles }: Router,
): Promise<void> {
  await app.register(fastifyMultipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 },
    throwFileSizeLimit: false,
  });
  const withUpload = createUploads();

  const replacePhoto = (actor: Actor, image?: Buffer) =>
    store.write(async (tx) => {
      const { userId } = actor;
      await tx.lock("user", userId);
      await tx.db.deleteFrom("photos").where("userId", "=", userId).execute();
      const id = newId();
      const profile = await changeProfile(tx.db, userId, { photoId: image ? id : null });
      // An account that was deleted during the upload has taken no photo.
      if (image && profile.photoUrl) await tx.db.insertInto("photos").values({ id, userId, image }).execute();
      profileChanged(tx, actor);
      return profile;
    });

  route(endpoints.savePhoto, async ({ actor, request }) => {
    await throttles.spend("photosPerUser", actor.userId);
    const portrait = await store.turns.standAside(() => withUpload(request, actor.userId, toPortrait));
    return replacePhoto(actor, portrait);
  });

  route(endpoints.removePhoto, ({ actor }) => replacePhoto(actor));

  rawRoute(PHOTO_FILE, async ({ params, actor }, reply) => {
    const photo = found(
      await store.db.selectFrom("photos").selectAll().where("id", "=", params.id).executeTakeFirst(),
      "photo",
    );
    await requireAcquaintance(store.db, actor, photo.userId);
    reply.type("image/webp").header("cache-control", "private, max-age=86400");
    return photo.image;
  });
}
