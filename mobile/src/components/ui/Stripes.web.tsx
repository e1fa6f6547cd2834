import { palette, STRIPES } from "@/theme";

/** One small tile, which the browser draws once and repeats. */
export function Stripes({ opacity = 0.07 }: { opacity?: number }) {
  const tile = `<svg xmlns="http://www.w3.org/2000/svg" width="${STRIPES.tile}" height="${STRIPES.tile}"><path d="${STRIPES.path}" stroke="${palette.gold[400]}" stroke-opacity="${opacity}" stroke-width="2"/></svg>`;
  const backgroundImage = `url("data:image/svg+xml,${encodeURIComponent(tile)}")`;
  return <div aria-hidden className="pointer-events-none absolute inset-0" style={{ backgroundImage }} />;
}
