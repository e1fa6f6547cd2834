import {
  countOf,
  endpoints,
  isSettled,
  nextStage,
  STAGE_LABELS,
  type SeasonStage,
} from "@flag-league/domain";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { request, RequestError, useTask, useWrite } from "@/api";
import { AppText, askFirst, Button, Notice } from "@/components/ui";
import { FixtureList } from "@/game";
import type { AdminSeason } from "@/lib/admin-season";
import { useCreationId } from "@/lib/new-id";
import { useSeasonGames } from "@/schedule";

const STEPS: Record<SeasonStage, { text: string; action?: string }> = {
  draft: {
    text: "Open registration so that coaches can ask to join with your code.",
    action: "Open registration",
  },
  registration: {
    text: "Approve teams, then start. No team can ask to join after that, and the table points are fixed.",
    action: "Start season",
  },
  active: { text: "Games can be played. Give the season MVPs before you close it.", action: "Close season" },
  closed: { text: "This season is read-only. Its results, stats and awards stay on record." },
};

function NextSeasonButton({ leagueId }: { leagueId: string }) {
  const id = useCreationId();
  const add = useWrite(endpoints.addSeason, { onDone: () => router.replace(`/seasons/${id}`) });
  return (
    <Button
      label="Add the next season"
      busy={add.busy}
      onPress={() => add.run({ params: { id: leagueId }, body: { id } })}
    />
  );
}

export function SeasonStatusCard({ season, league, isClosed }: AdminSeason) {
  const [blocked, setBlocked] = useState<RequestError>();
  const games = useSeasonGames(season.id);
  const move = useWrite(endpoints.moveSeason, {
    onDone: () => setBlocked(undefined),
    onFailure(error) {
      const isGuard = error instanceof RequestError && error.status === 409;
      if (isGuard) setBlocked(error);
      return isGuard;
    },
  });
  const advance = () =>
    move.run({ params: { id: season.id }, body: { status: nextStage(season.status) ?? "closed" } });

  // With games unsettled there is nothing to ask yet: the server's refusal lists them.
  const close = useTask(async () => {
    const query = { seasonId: season.id };
    const [{ matchDays }, { slots }] = await Promise.all([
      request(endpoints.matchDays, { query }),
      request(endpoints.awardSlots, { query }),
    ]);
    if (matchDays.some((day) => day.games.some(({ state }) => !isSettled(state)))) return advance();
    const open = slots.filter(({ status }) => status === "open").length;
    const warning =
      open > 0
        ? `${countOf(open, "MVP award has", "MVP awards have")} not been given, and cannot be afterwards. `
        : "";
    askFirst({
      title: `Close ${season.name}?`,
      text: `${warning}A closed season is read-only for good.`,
      yes: "Close for good",
      destructive: true,
      onYes: advance,
    });
  });

  const { text, action } = STEPS[season.status];
  const blocking = games.filter(({ id }) => blocked?.details.games?.some((game) => game.id === id));
  const isActive = season.status === "active";
  return (
    <View className="gap-2">
      <View className="gap-3 rounded-lead bg-night-card p-5">
        <View>
          <AppText variant="overline" ink="muted">
            Status
          </AppText>
          <AppText variant="display" ink="gold" testID="season-status">
            {STAGE_LABELS[season.status]}
          </AppText>
        </View>
        <AppText ink="muted">{text}</AppText>
        {action && (
          <Button
            label={action}
            variant={isActive ? "quiet" : "primary"}
            busy={move.busy || close.busy}
            onPress={() => (isActive ? close.run() : advance())}
          />
        )}
        {isClosed && league.seasons[0]?.id === season.id && <NextSeasonButton leagueId={league.id} />}
      </View>
      {blocked && <Notice kind="problem" text={blocked.message} />}
      {blocking.length > 0 && <FixtureList games={blocking} step={5} />}
    </View>
  );
}
