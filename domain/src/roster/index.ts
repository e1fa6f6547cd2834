export * from "./api";
export * from "./jerseys";
