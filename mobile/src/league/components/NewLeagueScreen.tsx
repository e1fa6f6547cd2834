import { CREATORS_ONLY, endpoints, LEAGUE_DEFAULTS } from "@flag-league/domain";
import { router } from "expo-router";
import { useRead, write } from "@/api";
import { EmptyState, Page } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { useLeagueForm } from "../use-league-form";
import { LeagueForm } from "./LeagueForm";

export function NewLeagueScreen() {
  const id = useCreationId();
  const form = useLeagueForm({ ...LEAGUE_DEFAULTS, name: "", category: "mixed" }, async (settings) => {
    const { season } = await write(endpoints.createLeague, { body: { ...settings, id } });
    return () => router.replace(`/seasons/${season.id}`);
  });
  // Most servers let anyone, so the form does not wait for the answer.
  const mayCreate = useRead(endpoints.leagues).data?.mayCreate ?? true;
  return (
    <Page title="Create a league" narrow>
      {mayCreate ? (
        <LeagueForm form={form} action="Create league" />
      ) : (
        <EmptyState icon="key" title="Ask the host first" text={CREATORS_ONLY} />
      )}
    </Page>
  );
}
