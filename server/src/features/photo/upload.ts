import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { badInput, LIMITS, Refusal } from "@flag-league/domain";
import type { FastifyRequest } from "fastify";
import { serverBusy } from "../../platform/http/request-turns";
import { newSecret } from "../../platform/ids";

async function saveUpload(request: FastifyRequest, path: string): Promise<void> {
  const missing = badInput("no_file", "Send the photo as the one file of a multipart form.", "photo");
  // The parser would wait forever for a sender who left before the request had its turn.
  const part = !request.raw.destroyed && (await request.file().catch(() => undefined));
  if (!part) throw missing;
  await writeFile(path, part.file, { flag: "wx", mode: 0o600 }).catch((error: Error) => {
    // Only the disk's errors name a system call, and those are not the sender's fault.
    throw "syscall" in error ? error : missing;
  });
  if (part.file.truncated)
    throw new Refusal(413, "too_large", `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB.`);
}

/** Uploads wait in temporary files and not in memory, and only so many at once. */
export function createUploads() {
  const senders: string[] = [];

  return async <Result>(
    request: FastifyRequest,
    userId: string,
    read: (path: string) => Promise<Result>,
  ): Promise<Result> => {
    const own = senders.filter((sender) => sender === userId);
    if (senders.length >= LIMITS.uploadsPerServer || own.length >= LIMITS.uploadsPerUser) throw serverBusy();
    const path = join(tmpdir(), `flag-league-upload-${newSecret()}`);
    senders.push(userId);
    try {
      await saveUpload(request, path);
      return await read(path);
    } finally {
      senders.splice(senders.indexOf(userId), 1);
      await rm(path, { force: true });
    }
  };
}
