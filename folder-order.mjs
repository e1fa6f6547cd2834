/** Under each root, a folder imports only those listed before it. ESLint enforces this, for types too. */
export const FOLDER_ORDER = {
  "domain/src": `api feed account invite season league game awards stats roster schedule standings home live testing`,
  "server/src": `platform features api-client cli testing`,
  "server/src/platform": `database http live`,
  "server/src/features": `account photo feed season roster league registration game referee stats awards player
    recording identity schedule standings invite team erasure home`,
  "mobile/src": `theme lib api components live queue game sync recorder feed invite awards stats standings schedule
    roster league season home account navigation testing`,
};

/** Files that wire their root's folders together. Only the folders named beside them may import them. */
export const WIRING = {
  "domain/src": { files: ["endpoints.ts", "index.ts"], usedBy: [] },
  "server/src": { files: ["app.ts", "api-reference.ts", "start-server.ts", "timers.ts"], usedBy: ["cli"] },
};
