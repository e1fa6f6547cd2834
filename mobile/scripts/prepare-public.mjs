// Fills public/ with what comes from packages or is drawn from icon.svg, so that no page asks another host for it.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const { resolve } = createRequire(import.meta.url);
const inPublic = (path) => fileURLToPath(new URL(`../public/${path}`, import.meta.url));

const WEIGHTS = { 400: "OpenSans_400Regular", 600: "OpenSans_600SemiBold", 700: "OpenSans_700Bold" };
const ranges = JSON.parse(readFileSync(resolve("@fontsource/open-sans/unicode.json"), "utf8"));

mkdirSync(inPublic("fonts"), { recursive: true });
const faces = Object.entries(WEIGHTS).flatMap(([weight, family]) =>
  ["latin-ext", "latin"].map((subset) => {
    const file = `open-sans-${subset}-${weight}-normal.woff2`;
    copyFileSync(resolve(`@fontsource/open-sans/files/${file}`), inPublic(`fonts/${file}`));
    return `@font-face{font-family:${family};font-display:swap;src:url(/fonts/${file});unicode-range:${ranges[subset]}}`;
  }),
);
writeFileSync(inPublic("fonts/fonts.css"), faces.join("\n"));

copyFileSync(resolve("zxing-wasm/reader/zxing_reader.wasm"), inPublic("zxing_reader.wasm"));

for (const side of [192, 1024]) {
  await sharp(inPublic("icon.svg"), { density: 1600 })
    .resize(side)
    .png({ palette: true })
    .toFile(inPublic(`icon-${side}.png`));
}
