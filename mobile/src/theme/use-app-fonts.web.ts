/** The page's own style sheet declares the fonts, and swaps them in when they arrive. */
export const useAppFonts = (): boolean => true;
