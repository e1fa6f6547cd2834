// Named one by one: `export *` would run every file here before the first screen.
export { useConnection, setOnline, useIsOnline, useIsOutOfDate, onReconnect } from "./connection";
export { queryKeyOf, readAhead, useRead, write, useTask, useWrite } from "./hooks";
export { queryClient, isDenial } from "./query-cache";
export { reloadChanged, reloadChangedSoon, reloadEverything, reloadGameListsSoon } from "./reload";
export { renewAccess, request } from "./request";
export { isTemporary, RequestError } from "./request-error";
export { dropSavedPages, keepPagesSaved, restorePages, savePages } from "./saved-pages";
export { serverNow } from "./server-clock";
export { useSession, currentSession, rereadSession, keepSession, dropSession, useActor } from "./session";
export { type ApiForm, useApiForm } from "./use-api-form";
