export * from "./api";
export * from "./corrections";
export * from "./one-award-rule";
export * from "./ranking";
