import { router } from "expo-router";
import { Button, Page } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { Schedule } from "./Schedule";

export function MatchDaysScreen({ season, subtitle, isClosed }: AdminSeason) {
  const editor = `/seasons/${season.id}/match-day`;
  return (
    <Page
      title="Match days"
      subtitle={subtitle}
      footer={!isClosed && <Button label="Add a match day" icon="add" onPress={() => router.push(editor)} />}
    >
      <Schedule
        seasonId={season.id}
        emptyText="A match day has a date and a list of fixtures between approved teams."
        actionFor={({ id, number }) =>
          !isClosed && (
            <Button
              label={`Edit match day ${number}`}
              icon="edit"
              variant="quiet"
              onPress={() => router.push(`${editor}?day=${id}`)}
            />
          )
        }
      />
    </Page>
  );
}
