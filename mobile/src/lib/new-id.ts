import { getRandomValues } from "expo-crypto";
import { useState } from "react";

/** `randomUUID` is missing on a page served over plain HTTP, where recording must still work. */
export const newId = (): string =>
  Array.from(getRandomValues(new Uint8Array(12)), (byte) => byte.toString(16).padStart(2, "0")).join("");

/** The id of what a form will create. It is the same on every try, so Retry makes no second copy. */
export const useCreationId = (): string => useState(newId)[0];
