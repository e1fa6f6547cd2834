import { endpoints } from "@flag-league/domain";
import { ADMIN } from "@flag-league/domain/src/testing/made-up-game";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { freshServer, press, renderApp } from "@/testing/render-app";

async function pickMoment(label, moment) {
  if (Platform.OS === "ios")
    return fireEvent(screen.getByLabelText(label), "change", { type: "set" }, moment);
  await press(new RegExp(`^${label}:`));
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type: "set" }, moment));
}

test("the phone's pickers set a fixture's date, time and teams", async () => {
  const server = freshServer();
  const save = jest.fn(({ body }) => ({ ...body, revision: "saved", games: [], warnings: [] }));
  server.on(endpoints.saveMatchDay, save);
  server.on(endpoints.matchDayToEdit, () => ({ matchDays: [], day: null, fields: [] }));
  server.on(endpoints.seasonGames, () => ({ games: [], total: 0 }));
  server.on(endpoints.referees, () => ({ referees: [] }));
  await renderApp(server, ADMIN, "/seasons/season/match-day");

  await press("Add a fixture", /^Home team:/, "Hawks", /^Away team:/, "Hawks");
  await pickMoment("Date", new Date(2030, 4, 18, 12));
  await pickMoment("Kickoff", new Date(2000, 0, 1, 14, 30));
  await press("Save match day");
  expect(screen.getByText("A team cannot play itself.")).toBeVisible();
  await press(/^Away team:/, "Owls", "Save match day");
  expect(save.mock.calls[0][0].body).toMatchObject({
    number: 1,
    date: "2030-05-18",
    fixtures: [
      {
        homeTeamId: "hawks",
        awayTeamId: "owls",
        startsAt: new Date(2030, 4, 18, 14, 30).toISOString(),
        refereeId: null,
      },
    ],
  });
});
