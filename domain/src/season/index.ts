export * from "./api";
export * from "./lifecycle";
