import sharp from "sharp";
import { uploadBytes } from "../api-client/api-photo";

export const smallPicture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: "orange" } })
    .png()
    .toBuffer();

export const uploadPhoto = async (user, bytes) => uploadBytes(user, bytes ?? (await smallPicture()));
