import type { Sheet } from "@flag-league/domain";
import { AppText, Card, Notice } from "@/components/ui";
import { useHistory } from "../hooks";

/** The note that came with the latest submitted sheet or no-show. Only the history holds it. */
export function RefereeNote({ sheet, kind }: { sheet: Sheet; kind: "submit" | "no-show" }) {
  const { data, isError } = useHistory(sheet);
  const entry = data?.actions.findLast((action) => action.kind === kind);
  if (isError && !data)
    return <Notice kind="offline" text="Any note from the referee could not be loaded yet." />;
  if (!entry?.note) return null;
  return (
    <Card>
      <AppText variant="overline" ink="muted">
        Note from {entry.userName ?? "the referee"}
      </AppText>
      <AppText>{entry.note}</AppText>
    </Card>
  );
}
