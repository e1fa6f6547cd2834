export * from "./theme";
export * from "./tone";
