import { replaceEqualDeep } from "@tanstack/react-query";
import { useRef } from "react";

/** The value, as the same objects as last time wherever it is equal, so that what shows them is not drawn again. */
export function useSteady<Value>(value: Value): Value {
  const last = useRef(value);
  last.current = replaceEqualDeep(last.current, value);
  return last.current;
}
