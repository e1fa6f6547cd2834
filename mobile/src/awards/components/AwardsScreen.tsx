import { CATEGORY_LABELS, countOf, groupBy, type SlotOverview } from "@flag-league/domain";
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
  UnderlineTabs,
} from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { useUrlChoice } from "@/lib/url-state";
import type { Ink } from "@/theme";
import { mvpPathOf, useAwardSlots } from "../hooks";
import { AwardHistory } from "./AwardHistory";

const TABS = optionsOf({ overview: "Overview", history: "History" });

const STATUSES: Record<SlotOverview["status"], { label: string; ink: Ink; detail?: string }> = {
  given: { label: "Given", ink: "good" },
  open: { label: "Open", ink: "gold", detail: "Ready to give" },
  waiting: { label: "Waiting", ink: "muted", detail: "Waiting for games" },
  empty: { label: "Nobody", ink: "muted", detail: "No eligible players" },
};

function SlotRow({ slot, season, isClosed }: AdminSeason & { slot: SlotOverview }) {
  const { category, award, status } = slot;
  const { label, ink, detail } =
    isClosed && !award ? { ...STATUSES.empty, detail: "Not given" } : STATUSES[status];
  return (
    <ListRow
      title={`${CATEGORY_LABELS[category]} MVP`}
      detail={award?.displayName ?? detail}
      trailing={award?.flagged ? <Badge label="Flagged" ink="danger" /> : <Badge label={label} ink={ink} />}
      onPress={() => router.push(mvpPathOf(season.id, slot))}
    />
  );
}

function SlotsOverview(props: AdminSeason) {
  const { overview, more } = useAwardSlots(props.season.id);
  return (
    <Loaded query={overview}>
      {({ slots, matchDays, open }) => {
        const sections = [...groupBy(slots, ({ matchDayNumber }) => matchDayNumber)].map(
          ([number, group]) => (
            <Section key={number ?? "season"} title={number === null ? "Season" : `Match day ${number}`}>
              <ListCard>
                {group.map((slot) => (
                  <SlotRow key={slot.category} {...props} slot={slot} />
                ))}
              </ListCard>
            </Section>
          ),
        );
        const ready =
          open > 0 && !props.isClosed ? ` ${countOf(open, "award is", "awards are")} ready to give.` : "";
        return (
          <>
            <Notice
              text={`A player can win one award a season. A match-day MVP cannot also be season MVP.${ready}`}
            />
            {sections.slice(0, -1)}
            {more(matchDays.length)}
            {sections.at(-1)}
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
