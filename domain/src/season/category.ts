import * as z from "zod";

export const CATEGORIES = ["men", "women", "mixed"] as const;
export const category = z.enum(CATEGORIES, "A category is men, women or mixed.");
export type Category = z.output<typeof category>;

export const CATEGORY_LABELS: Record<Category, string> = { men: "Men's", women: "Women's", mixed: "Mixed" };
