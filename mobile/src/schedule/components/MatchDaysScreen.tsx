import { endpoints } from "@flag-league/domain";
import { router } from "expo-router";
import { useWrite } from "@/api";
import { Button, Page } from "@/components/ui";
import type { AdminSeason } from "@/lib/admin-season";
import { Schedule, type ShownDay } from "./Schedule";

function DayActions({ seasonId, day: { id, number, total } }: { seasonId: string; day: ShownDay }) {
  const remove = useWrite(endpoints.deleteMatchDay, { done: `Match day ${number} deleted` });
  return (
    <>
      <Button
        label={`Edit match day ${number}`}
        icon="edit"
        variant="quiet"
        onPress={() => router.push(`/seasons/${seasonId}/match-day?day=${id}`)}
      />
      {total === 0 && (
        <Button
          label={`Delete match day ${number}`}
          icon="trash"
          variant="danger"
          busy={remove.busy}
          onPress={() => remove.run({ params: { id: seasonId, dayId: id } })}
        />
      )}
    </>
  );
}

export function MatchDaysScreen({ season, subtitle, isClosed }: AdminSeason) {
  const add = () => router.push(`/seasons/${season.id}/match-day`);
  return (
    <Page
      title="Match days"
      subtitle={subtitle}
      footer={!isClosed && <Button label="Add a match day" icon="add" onPress={add} />}
    >
      <Schedule
        seasonId={season.id}
        emptyText="A match day has a date and a list of fixtures between approved teams."
        actionFor={(day) => !isClosed && <DayActions key={day.id} seasonId={season.id} day={day} />}
      />
    </Page>
  );
}
