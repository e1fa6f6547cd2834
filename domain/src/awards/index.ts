export * from "./api";
export * from "./chosen-from";
export * from "./flags";
export * from "./grounds";
export * from "./one-award-rule";
export * from "./ranking";
