export * from "./api";
export * from "./double-booking";
