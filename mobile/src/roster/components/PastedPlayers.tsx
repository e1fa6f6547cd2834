import { GENDER_LABELS, type Gender } from "@flag-league/domain";
import { Icon, ListCard, ListRow, Notice, Section, ShowMore } from "@/components/ui";
import type { RosterPreview } from "../roster-preview";
import { JerseyTile } from "./JerseyTile";

/** What was understood of a list, before it is saved. */
export function PastedPlayers({ preview, listGender }: { preview: RosterPreview; listGender?: Gender }) {
  const { players, problems, leftOut } = preview;
  if (players.length + problems.length + leftOut.length === 0) return null;
  const categoryOf = (gender = listGender) => (gender ? GENDER_LABELS[gender] : "No category yet");
  return (
    <Section
      title="Read as"
      note={leftOut.length > 0 ? `Left out: ${leftOut.map((line) => `“${line}”`).join(", ")}` : undefined}
    >
      <ShowMore items={problems} step={3}>
        {(shown) => shown.map((problem) => <Notice key={problem} kind="problem" text={problem} />)}
      </ShowMore>
      {players.length > 0 && (
        <ListCard>
          {players.map(({ id, displayName, jersey, gender, warning }) => (
            <ListRow
              key={id}
              leading={<JerseyTile jersey={jersey} />}
              title={displayName}
              detail={[categoryOf(gender ?? undefined), warning].filter(Boolean).join(" · ")}
              trailing={warning ? <Icon name="alert" ink="gold" /> : undefined}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
