export * from "./api";
export * from "./leaders";
