import { awardTitle, CATEGORY_LABELS, type Candidate } from "@flag-league/domain";
import { useState } from "react";
import { Button, Chips, Loaded, Notice, optionsOf, Page, UnderlineTabs } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useParam, useUrlChoice } from "@/lib/url-state";
import { useAwardSlots, useCandidates } from "../hooks";
import { ConfirmAwardSheet } from "./ConfirmAwardSheet";
import { MvpList } from "./MvpList";

const SEASON = "season";

/** What the admin has done on one list. It means nothing on another. */
type Progress = { list: string; chosenId?: string; confirming?: Candidate; refusal?: string };

export function MvpScreen({ season, league, subtitle, isClosed }: AdminSeason) {
  const slots = useAwardSlots(season.id).data?.slots ?? [];
  const days = new Map(
    slots.flatMap(({ matchDayId, matchDayNumber }) => (matchDayId ? [[matchDayId, matchDayNumber]] : [])),
  );
  const scopes = [
    ...[...days].map(([value, number]) => ({ value, label: `Day ${number}` })),
    { value: SEASON, label: "Season" },
  ];
  const [scope = SEASON, setScope] = useUrlChoice("scope", scopes, useParam("scope") ?? SEASON);
  const categories = optionsOf(CATEGORY_LABELS).filter(
    ({ value }) => value !== "mixed" || league.category === "mixed",
  );
  const [category = league.category, setCategory] = useUrlChoice("category", categories, league.category);

  const slot = { seasonId: season.id, category, matchDayId: scope === SEASON ? undefined : scope };
  const list = useCandidates(slot);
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
          <Chips label="Match day or season" options={scopes} value={scope} onChange={setScope} scrolls />
          <UnderlineTabs label="Category" options={categories} value={category} onChange={setCategory} />
        </>
      }
      footer={
        chosen && (
          <Button
            label={isProvisional ? "Settle the games to confirm" : `Confirm ${chosen.displayName}`}
            disabled={isProvisional}
            onPress={() => setProgress({ list: listKey, chosenId: chosen.userId, confirming: chosen })}
          />
        )
      }
    >
      {refusal && <Notice kind="problem" text={refusal} />}
      <Loaded query={list}>
        {(loaded) => (
          <MvpList
            key={listKey}
            list={loaded}
            slot={slot}
            chosenId={chosen?.userId}
            revocable={!isClosed}
            onChoose={(userId) => setProgress({ list: listKey, chosenId: userId })}
          />
        )}
      </Loaded>
      {confirming && (
        <ConfirmAwardSheet
          slot={slot}
          title={awardTitle(category, days.get(scope) ?? null)}
          candidate={confirming}
          onClose={(reason) =>
            setProgress({ list: listKey, chosenId: reason ? undefined : chosenId, refusal: reason })
          }
        />
      )}
    </Page>
  );
}
