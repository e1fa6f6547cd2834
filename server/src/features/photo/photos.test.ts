import { request } from "node:http";
import { API_BASE_PATH, endpoints, LIMITS } from "@flag-league/domain";
import sharp from "sharp";
import { expect, test } from "vitest";
import { uploadPhoto } from "../../testing/photo";
import { newUser } from "../../testing/small-league";
import { useTestServer } from "../../testing/test-server";

const server = useTestServer();
const FILE_PART = '--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const download = (user, path) =>
  fetch(server.origin + path, { headers: { authorization: `Bearer ${user.session.accessToken}` } });

test("a photo is resized and loses its metadata; a new one replaces it", async () => {
  const user = await newUser(server);
  const original = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: "teal" } })
    .withExif({ IFD0: { Copyright: "Taken at 1 Home Street" } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = (await uploadPhoto(user, original)).body;
  const stored = Buffer.from(await (await download(user, photoUrl)).arrayBuffer());
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect([format, width, height, exif]).toEqual(["webp", 512, 512, undefined]);

  await uploadPhoto(user);
  expect((await download(user, photoUrl)).status).toBe(404);
  expect((await user.call(endpoints.removePhoto)).photoUrl).toBeNull();
});

test.each([
  ["text", Buffer.from("not a picture"), 400, "not_an_image"],
  [
    "an SVG",
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    400,
    "not_an_image",
  ],
  ["an empty file", Buffer.alloc(0), 400, "not_an_image"],
  ["too many bytes", Buffer.alloc(LIMITS.photoBytes + 1), 413, "too_large"],
])("%s is refused, and the old photo stays", async (_, bytes, status, code) => {
  const user = await newUser(server);
  const { photoUrl } = (await uploadPhoto(user)).body;
  expect(await uploadPhoto(user, bytes)).toMatchObject({ status, body: { code } });
  expect((await user.call(endpoints.profile)).photoUrl).toBe(photoUrl);
});

test.each([
  ["application/json", "{}"],
  ["multipart/form-data", "no boundary"],
  ["multipart/form-data; boundary=x", "--x\r\ncut short"],
  ["multipart/form-data; boundary=x", `${FILE_PART}cut short`],
])("a %s body without a file is refused", async (type, body) => {
  const headers = {
    authorization: `Bearer ${(await newUser(server)).session.accessToken}`,
    "content-type": type,
  };
  expect(
    (await fetch(server.origin + API_BASE_PATH + endpoints.savePhoto.path, { method: "PUT", headers, body }))
      .status,
  ).toBe(400);
});

test("stalled uploads hold up nobody else, are limited, and free their places when they are cut", async () => {
  const [user, other] = [await newUser(server), await newUser(server)];
  const headers = {
    authorization: `Bearer ${user.session.accessToken}`,
    "content-type": "multipart/form-data; boundary=x",
  };
  const url = server.origin + API_BASE_PATH + endpoints.savePhoto.path;
  const stalled = [];
  const stallOneMoreAndProbe = async () => {
    stalled.push(request(url, { method: "PUT", headers }).on("error", () => undefined));
    stalled.at(-1).write(`${FILE_PART}the first bytes`);
    return (await user.attempt(endpoints.savePhoto)).body.code;
  };
  await expect.poll(stallOneMoreAndProbe, { timeout: 20_000 }).toBe("server_busy");
  expect((await uploadPhoto(other)).status).toBe(200);

  for (const upload of stalled) upload.destroy();
  const uploadAll = () =>
    Promise.all(Array.from({ length: LIMITS.uploadsPerUser }, async () => (await uploadPhoto(user)).status));
  await expect.poll(uploadAll, { timeout: 20_000 }).toEqual(Array(LIMITS.uploadsPerUser).fill(200));
});
