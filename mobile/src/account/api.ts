import { endpoints, LIMITS } from "@flag-league/domain";
import type { ImagePickerAsset } from "expo-image-picker";
import { currentSession, dropSession, request, write } from "@/api";

/** Signs out at once, with or without a network. */
export function signOut(): void {
  const refreshToken = currentSession()?.refreshToken ?? "";
  dropSession();
  request(endpoints.signOut, { body: { refreshToken } }).catch(() => undefined);
}

export function uploadPhoto({ file, uri, fileName, fileSize = 0, mimeType }: ImagePickerAsset) {
  if (fileSize > LIMITS.photoBytes)
    throw new Error(`A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
  const body = new FormData();
  // A browser hands over a File. React Native's FormData reads one from its address.
  body.append(
    "photo",
    file ?? ({ uri, name: fileName ?? "photo.jpg", type: mimeType ?? "image/jpeg" } as unknown as Blob),
  );
  return write(endpoints.savePhoto, { body });
}
