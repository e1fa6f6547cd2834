export * from "./changes";
export * from "./events";
