import * as z from "zod";
import { clientMadeId, typedText, wholeNumber } from "../api/fields";
import { LIMITS } from "../limits";
import { conflict } from "../refusal";
import { category, CATEGORY_LABELS } from "../season/category";

export const LEAGUE_DEFAULTS = {
  rosterMax: 20,
  minPlayers: 5,
  gameMinutes: 60,
  pointsRules: { win: 3, draw: 1, loss: 0 },
};

const pointsRules = z
  .object({
    win: wholeNumber("Points for a win", 0, 100),
    draw: wholeNumber("Points for a draw", 0, 100),
    loss: wholeNumber("Points for a loss", 0, 100),
  })
  .refine(({ win, draw, loss }) => win >= draw && draw >= loss, {
    error: "A draw is worth no more than a win and no less than a loss.",
    path: ["draw"],
  });
export type PointsRules = z.output<typeof pointsRules>;

export const storedSettings = z.object({
  name: z.string(),
  category,
  rosterMax: z.number(),
  minPlayers: z.number(),
  gameMinutes: z.number(),
  pointsRules: z.object({ win: z.number(), draw: z.number(), loss: z.number() }),
});
export type LeagueSettings = z.output<typeof storedSettings>;
export type SettingName = keyof LeagueSettings;

export const SETTING_NAMES = Object.keys(storedSettings.shape) as SettingName[];

const MINIMUM_OVER_LIMIT = "The minimum of players cannot be more than the roster limit.";

export const typedSettings = z
  .object({
    id: clientMadeId,
    name: typedText("a league name"),
    category,
    rosterMax: wholeNumber("The roster limit", 1, LIMITS.rosterSize).default(LEAGUE_DEFAULTS.rosterMax),
    minPlayers: wholeNumber("The minimum of players", 1, LIMITS.rosterSize).optional(),
    gameMinutes: wholeNumber("A game's length in minutes", 5, 480).default(LEAGUE_DEFAULTS.gameMinutes),
    pointsRules: pointsRules.default(LEAGUE_DEFAULTS.pointsRules),
    seen: storedSettings
      .partial()
      .optional()
      .describe("When saving, the settings that the edit began from. Only those that differ are changed."),
  })
  .refine(({ minPlayers = 1, rosterMax }) => minPlayers <= rosterMax, {
    error: MINIMUM_OVER_LIMIT,
    path: ["minPlayers"],
  })
  .transform((settings) => ({
    ...settings,
    minPlayers: settings.minPlayers ?? Math.min(LEAGUE_DEFAULTS.minPlayers, settings.rosterMax),
  }));

/** One setting as a person reads it, which is also how two are compared. */
export function showSetting(settings: Partial<LeagueSettings>, name: SettingName): string | undefined {
  const { category, pointsRules: points } = settings;
  if (name === "category") return category && CATEGORY_LABELS[category];
  if (name === "pointsRules") return points && `${points.win}/${points.draw}/${points.loss}`;
  return settings[name]?.toString();
}

/** Lays one admin's edits over what is stored now. A setting that someone else has changed too is refused. */
export function mergeSettings(
  stored: LeagueSettings,
  wanted: LeagueSettings,
  seen: Partial<LeagueSettings> = {},
): LeagueSettings {
  const began = { ...stored, ...seen };
  const edited = SETTING_NAMES.filter((name) => showSetting(wanted, name) !== showSetting(began, name));
  for (const name of edited) {
    const now = showSetting(stored, name);
    if (now === showSetting(began, name) || now === showSetting(wanted, name)) continue;
    const message = `This was changed to “${now}” while you were editing. Save again to replace that.`;
    throw conflict("setting_changed", message, { field: name === "pointsRules" ? "pointsRules.win" : name });
  }
  const merged = { ...stored, ...Object.fromEntries(edited.map((name) => [name, wanted[name]])) };
  if (merged.minPlayers > merged.rosterMax)
    throw conflict("minimum_over_limit", MINIMUM_OVER_LIMIT, { field: "minPlayers" });
  return merged;
}
