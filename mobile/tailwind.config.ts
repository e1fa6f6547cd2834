import type { Config } from "tailwindcss";
import { COLUMN_WIDTH, FONT_FAMILIES, palette } from "./src/theme/theme";

const withFallback = (family: string) => [family, "system-ui", "sans-serif"];

export default {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings are not a module
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise a browser sets fifty variables on every element.
  experimental: { optimizeUniversalDefaults: true },
  // Each weight is a family of its own, as phones need.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: palette,
      fontFamily: {
        regular: withFallback(FONT_FAMILIES.regular),
        semibold: withFallback(FONT_FAMILIES.semibold),
        bold: withFallback(FONT_FAMILIES.bold),
      },
      borderRadius: { lead: "28px", card: "22px", field: "16px", button: "13px" },
      maxWidth: { column: `${COLUMN_WIDTH}px`, form: "480px", editor: "1200px" },
    },
  },
} satisfies Config;
