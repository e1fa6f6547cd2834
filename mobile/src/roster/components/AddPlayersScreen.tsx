import { countOf, endpoints, gender, type Team } from "@flag-league/domain";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { useApiForm, write } from "@/api";
import { EmptyState, FormCard, Loaded, Page, SubmitButton, TextField, useLeaveGuard } from "@/components/ui";
import { useCreationId } from "@/lib/new-id";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";
import { useTeam } from "../hooks";
import { previewRoster, type RosterPreview } from "../roster-preview";
import { CategoryField } from "./CategoryField";
import { PastedPlayers } from "./PastedPlayers";

const TITLE = "Add players";

const listSchema = (preview: (text: string) => RosterPreview) =>
  z.object({ text: z.string(), gender: gender.optional() }).transform((list, { addIssue }) => {
    const { players, problems } = preview(list.text);
    const refuse = (field: keyof typeof list, message: string) => {
      addIssue({ code: "custom", path: [field], message });
      return z.NEVER;
    };
    if (problems[0] || players.length === 0) return refuse("text", problems[0] ?? "Type or paste a player.");
    return players.map(({ id, displayName, jersey, gender = null }) => ({
      id,
      displayName,
      jersey,
      gender: gender ?? list.gender ?? refuse("gender", "Choose a category for the rows that give none."),
    }));
  });

function AddPlayersForm({ team }: { team: Team }) {
  const listId = useCreationId();
  const previewOf = (text: string) => previewRoster(text, team, listId);
  const form = useApiForm(listSchema(previewOf), { text: "" }, async (players): Promise<void> => {
    await write(endpoints.listPlayers, { params: { id: team.id }, body: { players } });
    toast("good", `${countOf(players.length, "player")} added`);
    leaveSaved(() => goBack(`/teams/${team.id}`));
  });
  const leaveSaved = useLeaveGuard(form);
  const [text, listGender] = useWatch({ control: form.control, name: ["text", "gender"] });
  const preview = previewOf(text);
  const count = preview.problems.length > 0 ? 0 : preview.players.length;

  return (
    <Page
      title={TITLE}
      subtitle={team.name}
      footer={<SubmitButton form={form} label={`Save ${count > 0 ? countOf(count, "player") : "players"}`} />}
    >
      <FormCard>
        <TextField
          form={form}
          name="text"
          label="Players"
          kind="paragraph"
          autoFocus
          placeholder={"7 Ana Díaz\n12 Theo Brandt, M\nNia Holt"}
          hint="One to a line, typed or pasted from a chat or a spreadsheet. They need no account."
        />
        <CategoryField form={form} hint="For MVP lists. A row can say M, F or X itself." />
      </FormCard>
      <PastedPlayers preview={preview} listGender={listGender} />
    </Page>
  );
}

export function AddPlayersScreen({ teamId }: { teamId: string }) {
  const team = useTeam(teamId);
  if (team.data?.mayList) return <AddPlayersForm team={team.data} />;
  return (
    <Page title={TITLE}>
      <Loaded query={team}>
        {() => (
          <EmptyState
            icon="key"
            title="Not available"
            text="Only this team’s coaches and its league’s admins can add players."
          />
        )}
      </Loaded>
    </Page>
  );
}
