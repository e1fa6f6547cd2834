import { endpoints, type LeagueSettings } from "@flag-league/domain";
import { router } from "expo-router";
import { write } from "@/api";
import { Page } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { LeagueForm } from "./LeagueForm";

export function NewLeagueScreen() {
  const id = useCreationId();
  async function save(settings: LeagueSettings) {
    const { season } = await write(endpoints.createLeague, { body: { ...settings, id } });
    return () => router.replace(`/seasons/${season.id}`);
  }
  return (
    <Page title="Create a league" narrow>
      <LeagueForm action="Create league" save={save} />
    </Page>
  );
}
