import { endpoints, STAGE_LABELS, type SeasonStage } from "@flag-league/domain";
import { router } from "expo-router";
import { View } from "react-native";
import { useWrite } from "@/api";
import { AppText, Button } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useCreationId } from "@/lib/new-id";
import { useNextStep } from "../use-next-step";
import { StepBlockers } from "./StepBlockers";

const STEPS: Record<SeasonStage, { text: string; action?: string }> = {
  draft: {
    text: "Open registration so that coaches can ask to join with your code.",
    action: "Open registration",
  },
  registration: {
    text: "Coaches can ask to join with your code. Approve their teams, then start.",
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
  const step = useNextStep(season);
  const { text, action } = STEPS[season.status];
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
            variant={season.status === "active" ? "quiet" : "primary"}
            busy={step.busy}
            onPress={step.take}
          />
        )}
        {isClosed && league.seasons[0]?.id === season.id && <NextSeasonButton leagueId={league.id} />}
      </View>
      {step.wasBlocked && <StepBlockers season={season} />}
    </View>
  );
}
