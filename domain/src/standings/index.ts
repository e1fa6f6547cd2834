export * from "./api";
export * from "./attendance-rate";
export * from "./projection";
export * from "./table";
