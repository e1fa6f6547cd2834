import { CATEGORY_LABELS, groupBy, type SlotOverview } from "@flag-league/domain";
import { router } from "expo-router";
import {
  Badge,
  ListCard,
  ListRow,
  Loaded,
  Notice,
  optionsOf,
  Page,
  Section,
  ShowMore,
  UnderlineTabs,
} from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useUrlChoice } from "@/lib/url-state";
import type { Ink } from "@/theme";
import { useAwardSlots } from "../hooks";
import { AwardHistory } from "./AwardHistory";

const TABS = optionsOf({ overview: "Overview", history: "History" });

const STATUSES: Record<SlotOverview["status"], { label: string; ink: Ink; detail?: string }> = {
  given: { label: "Given", ink: "good" },
  open: { label: "Open", ink: "gold", detail: "Ready to give" },
  waiting: { label: "Waiting", ink: "muted", detail: "Waiting for games" },
  empty: { label: "Nobody", ink: "muted", detail: "No eligible players" },
};

function SlotRow({ slot, season, isClosed }: AdminSeason & { slot: SlotOverview }) {
  const { category, matchDayId, award, status } = slot;
  const { label, ink, detail } =
    isClosed && !award ? { ...STATUSES.empty, detail: "Not given" } : STATUSES[status];
  return (
    <ListRow
      title={`${CATEGORY_LABELS[category]} MVP`}
      detail={award?.displayName ?? detail}
      trailing={award?.flagged ? <Badge label="Flagged" ink="danger" /> : <Badge label={label} ink={ink} />}
      onPress={() =>
        router.push(`/seasons/${season.id}/mvp?scope=${matchDayId ?? "season"}&category=${category}`)
      }
    />
  );
}

function SlotsOverview(props: AdminSeason) {
  return (
    <Loaded query={useAwardSlots(props.season.id)}>
      {({ slots }) => {
        const scopes = [...groupBy(slots, ({ matchDayNumber }) => matchDayNumber)];
        const sectionOf = ([number, group]: (typeof scopes)[number]) => (
          <Section key={number ?? "season"} title={number === null ? "Season" : `Match day ${number}`}>
            <ListCard>
              {group.map((slot) => (
                <SlotRow key={slot.category} {...props} slot={slot} />
              ))}
            </ListCard>
          </Section>
        );
        return (
          <>
            <Notice text="A player can win one award a season. A match-day MVP cannot also be season MVP." />
            <ShowMore items={scopes.slice(0, -1)} step={12}>
              {(shown) => shown.map(sectionOf)}
            </ShowMore>
            {scopes.slice(-1).map(sectionOf)}
          </>
        );
      }}
    </Loaded>
  );
}

export function AwardsScreen(props: AdminSeason) {
  const [tab, setTab] = useUrlChoice("tab", TABS);
  return (
    <Page
      title="Awards"
      subtitle={props.subtitle}
      pinned={<UnderlineTabs label="Awards" options={TABS} value={tab} onChange={setTab} />}
    >
      {tab === "overview" ? (
        <SlotsOverview {...props} />
      ) : (
        <AwardHistory seasonId={props.season.id} revocable={!props.isClosed} />
      )}
    </Page>
  );
}
