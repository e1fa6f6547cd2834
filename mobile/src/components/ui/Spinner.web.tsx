import type { SpinnerProps } from "./Spinner";

const SIZES = { small: "h-5 w-5 border-2", large: "h-9 w-9 border-4" };

export function Spinner({ color, size = "small", ...aria }: SpinnerProps) {
  return (
    <div
      role="progressbar"
      {...aria}
      className={`shrink-0 rounded-full web:animate-spin ${SIZES[size]}`}
      style={{ borderColor: `${color} ${color} ${color} transparent` }}
    />
  );
}
