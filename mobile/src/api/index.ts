// Named one by one: `export *` would run every file here before the first screen.
export { useConnection, setOnline, useIsOnline, onReconnect } from "./connection";
export { queryKeyOf, readAhead, useRead, write, useTask, useWrite } from "./hooks";
export { queryClient, reloadEverything, isDenial, persistOptions } from "./query-cache";
export { renewAccess, request } from "./request";
export { NO_ACCESS, RequestError, unreachable } from "./request-error";
export { useSession, currentSession, rereadSession, keepSession, dropSession, useActor } from "./session";
export { type ApiForm, useApiForm } from "./use-api-form";
