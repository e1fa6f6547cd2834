import { awardTitle, CATEGORY_LABELS, type Candidate } from "@flag-league/domain";
import { useState } from "react";
import { View } from "react-native";
import { Button, Chips, Loaded, Notice, optionsOf, Page, UnderlineTabs } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useParam, useUrlChoice } from "@/lib/url-state";
import { useAwardSlots, useCandidates } from "../hooks";
import { ConfirmAwardSheet } from "./ConfirmAwardSheet";
import { MvpList } from "./MvpList";

const SEASON = "season";

/** What the admin has done on one list. It means nothing on another. */
type Progress = {
  list: string;
  chosenId?: string;
  confirming?: { candidate: Candidate; leader: Candidate };
  refusal?: string;
};

export function MvpScreen({ season, subtitle, isClosed }: AdminSeason) {
  const { leagueCategory } = season;
  const days = useAwardSlots(season.id).overview.data?.matchDays ?? [];
  const scopes = [
    { value: SEASON, label: "Season" },
    ...days.map(({ id, number }) => ({ value: id, label: `Day ${number}` })),
  ];
  const [scope = SEASON, setScope] = useUrlChoice("scope", scopes, useParam("scope") ?? SEASON);
  const categories = optionsOf(CATEGORY_LABELS).filter(
    ({ value }) => value !== "mixed" || leagueCategory === "mixed",
  );
  const [category = leagueCategory, setCategory] = useUrlChoice("category", categories, leagueCategory);

  const slot = { seasonId: season.id, category, matchDayId: scope === SEASON ? undefined : scope };
  const { list, more } = useCandidates(slot);
  const listKey = `${scope} ${category}`;
  const [progress, setProgress] = useState<Progress>();
  const { chosenId, confirming, refusal } = progress?.list === listKey ? progress : ({} as Progress);

  const candidates = list.data && !list.data.award && !isClosed ? list.data.candidates : [];
  const chosen = candidates.find(({ userId }) => userId === chosenId) ?? candidates[0];
  const isProvisional = list.data?.provisional;

  return (
    <Page
      title="MVP"
      subtitle={subtitle}
      pinned={
        <>
          <View className="flex-row gap-2">
            <View className="w-20">
              <Chips label="Whole season" options={scopes.slice(0, 1)} value={scope} onChange={setScope} />
            </View>
            <View className="flex-1">
              {days.length > 0 && (
                <Chips
                  label="Match day"
                  options={scopes.slice(1)}
                  value={scope}
                  onChange={setScope}
                  scrolls
                />
              )}
            </View>
          </View>
          <UnderlineTabs label="Category" options={categories} value={category} onChange={setCategory} />
        </>
      }
      footer={
        (chosen || refusal) && (
          <View className="gap-2">
            {refusal && <Notice kind="problem" text={refusal} />}
            {chosen && (
              <Button
                label={isProvisional ? "Settle the games to confirm" : `Confirm ${chosen.displayName}`}
                disabled={isProvisional}
                onPress={() =>
                  setProgress({
                    list: listKey,
                    chosenId: chosen.userId,
                    confirming: { candidate: chosen, leader: candidates[0] ?? chosen },
                  })
                }
              />
            )}
          </View>
        )
      }
    >
      <Loaded query={list}>
        {(loaded) => (
          <MvpList
            key={listKey}
            list={loaded}
            slot={slot}
            chosenId={chosen?.userId}
            revocable={!isClosed}
            more={more(loaded.listed)}
            onChoose={(userId) => setProgress({ list: listKey, chosenId: userId })}
          />
        )}
      </Loaded>
      {confirming && (
        <ConfirmAwardSheet
          slot={slot}
          title={awardTitle(category, days.find(({ id }) => id === scope)?.number ?? null)}
          {...confirming}
          onClose={(reason) =>
            setProgress({ list: listKey, chosenId: reason ? undefined : chosenId, refusal: reason })
          }
        />
      )}
    </Page>
  );
}
