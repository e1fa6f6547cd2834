export * from "./connection";
export * from "./hooks";
export * from "./query-cache";
export * from "./request";
export * from "./request-error";
export * from "./session";
export * from "./use-api-form";
