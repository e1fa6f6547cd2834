export * from "./endpoint";
export * from "./input-refusal";
export * from "./topics";
