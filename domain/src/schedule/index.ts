export * from "./api";
export * from "./double-booking";
export * from "./limits";
