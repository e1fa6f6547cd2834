export * from "./api";
export * from "./names";
export * from "./roles";
