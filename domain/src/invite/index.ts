export * from "./api";
export * from "./codes";
