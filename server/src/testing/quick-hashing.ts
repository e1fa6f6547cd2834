import { vi } from "vitest";

// Still Argon2, at its lowest cost, for servers inside a test's own process. A built server pays the real one.
vi.mock("@node-rs/argon2", async (load) => {
  const { hash, verify } = await load();
  return { verify, hash: (password) => hash(password, { memoryCost: 8, timeCost: 1 }) };
});
