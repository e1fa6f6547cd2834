import {
  countOf,
  endpoints,
  nextStage,
  refuseClosing,
  refuseStarting,
  showSetting,
  UNSETTLED_STATES,
  type Season,
  type SeasonStage,
} from "@flag-league/domain";
import { useState } from "react";
import { reloadChanged, request, useTask, useWrite } from "@/api";
import { closingWarnings } from "@/awards";
import { askFirst } from "@/components/ui";

/** What to ask before a step that is for good, from what the server says now. A blocked step has no question. */
type Question = Omit<Parameters<typeof askFirst>[0], "onYes"> | undefined;

async function startQuestion({ id }: Season): Promise<Question> {
  const {
    name,
    teams,
    leagueCategory: category,
    pointsRules,
  } = await request(endpoints.season, { params: { id } });
  if (refuseStarting(teams.length)) return undefined;
  const { invites } = await request(endpoints.sentInvites, { query: { kind: "team", scopeId: id } });
  const missing = invites.filter(({ status }) => status === "open" || status === "entering").length;
  const warning =
    missing > 0
      ? `${countOf(missing, "invited team has", "invited teams have")} not asked to join yet. `
      : "";
  const kept = `category (${showSetting({ category }, "category")}) and table points (${showSetting({ pointsRules }, "pointsRules")})`;
  return {
    title: `Start ${name} with ${countOf(teams.length, "team")}?`,
    text: `${warning}Starting cannot be undone. No other team can ask to join, though you can still answer those that have asked. The season keeps its ${kept}.`,
    yes: "Start now",
  };
}

async function closeQuestion({ id: seasonId, name }: Season): Promise<Question> {
  const query = { seasonId, states: UNSETTLED_STATES.join(), limit: 0 };
  if (refuseClosing((await request(endpoints.seasonGames, { query })).total)) return undefined;
  const warnings = await closingWarnings(seasonId);
  return {
    title: `Close ${name}?`,
    text: [...warnings, "A closed season is read-only for good."].join("\n\n"),
    yes: "Close for good",
    destructive: true,
  };
}

export function useNextStep(season: Season) {
  const { id, status } = season;
  const [blockedAt, setBlockedAt] = useState<SeasonStage>();
  const move = useWrite(endpoints.moveSeason);
  const onYes = () => move.run({ params: { id }, body: { status: nextStage(status) ?? status } });
  const prepare = useTask(async () => {
    if (status === "draft") return onYes();
    const question = await (status === "registration" ? startQuestion : closeQuestion)(season);
    setBlockedAt(question ? undefined : status);
    if (question) askFirst({ ...question, onYes });
    // The screen may not have heard of what blocks it.
    else await reloadChanged([{ topic: "registrations" }, { topic: "schedule" }]);
  });
  return { take: () => prepare.run(), busy: prepare.busy || move.busy, wasBlocked: blockedAt === status };
}
