export * from "./endpoint";
export * from "./input-refusal";
