import { API_BASE_PATH, endpoints } from "@flag-league/domain";
import sharp from "sharp";

export const smallPicture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: "orange" } })
    .png()
    .toBuffer();

export async function uploadPhoto(user, bytes) {
  const body = new FormData();
  body.append("photo", new Blob([bytes ?? (await smallPicture())]), "photo.jpg");
  const headers = { authorization: `Bearer ${await user.refresh()}` };
  const reply = await fetch(user.origin + API_BASE_PATH + endpoints.savePhoto.path, {
    method: "PUT",
    headers,
    body,
  });
  return { status: reply.status, body: await reply.json() };
}
