import { API_BASE_PATH, endpoints } from "@flag-league/domain";
import type { ApiUser } from "./api-user";

export async function uploadBytes(user: ApiUser, bytes: Buffer): Promise<{ status: number; body: unknown }> {
  const body = new FormData();
  body.append("photo", new Blob([bytes as BlobPart]), "photo.jpg");
  const headers = { authorization: `Bearer ${await user.refresh()}` };
  const reply = await fetch(user.origin + API_BASE_PATH + endpoints.savePhoto.path, {
    method: "PUT",
    headers,
    body,
  });
  return { status: reply.status, body: await reply.json() };
}
