import {
  endpoints,
  type GameSummary,
  type ListedGame,
  type Person,
  type ScheduledDay,
} from "@flag-league/domain";
import { router, type Href } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useFieldArray } from "react-hook-form";
import { request, RequestError, useApiForm, write } from "@/api";
import { useLeaveGuard } from "@/components/ui";
import { newId } from "@/lib/new-id";
import { toast } from "@/lib/toast";
import {
  dateAfterMove,
  draftOfDay,
  draftOfMovedGame,
  draftOfNewDay,
  isUnstarted,
  matchDayForm,
  type MatchDayDraft,
} from "./match-day-draft";
import { nextSlot } from "./next-slot";
import { isWholeDate } from "./plain-dates";
import { NO_REFEREE } from "./referee-options";

export type EditedDay = {
  seasonId: string;
  dayId: string;
  /** The day as it is stored now, or while it is new, the season's last. */
  day: ScheduledDay | null;
  officials: readonly Person[];
  gameMinutes: number;
};

export function useMatchDayForm({ seasonId, dayId, day, officials, gameMinutes }: EditedDay) {
  const stored = day?.id === dayId ? day : undefined;
  const [opening] = useState(() => (stored ? draftOfDay(stored) : draftOfNewDay(dayId, seasonId, day)));
  const [movedIn, setMovedIn] = useState<ListedGame[]>([]);
  const games = new Map<string, GameSummary>(
    [...movedIn, ...(stored?.games ?? [])].map((game) => [game.id, game]),
  );
  const addsNext = useRef(false);

  const form = useApiForm(matchDayForm, opening, async (body) => {
    const { number } = await write(endpoints.saveMatchDay, { body }).catch(showChangedGames);
    toast("good", `Match day ${number} saved`);
    const list: Href = `/seasons/${seasonId}/match-days?day=${dayId}`;
    leave(() =>
      addsNext.current ? router.replace(`/seasons/${seasonId}/match-day`) : router.dismissTo(list),
    );
  });
  const leave = useLeaveGuard(form);
  const { control, getValues, setValue, subscribe } = form;
  const list = useFieldArray({ control, name: "fixtures", keyName: "key" });

  /** A game on its way here was changed by someone else, so its row starts again from how it stands now. */
  async function showChangedGames(error: unknown): Promise<never> {
    if (!(error instanceof RequestError) || error.code !== "game_changed") throw error;
    const ids = error.details.games?.map(({ id }) => id) ?? [];
    const changed = await request(endpoints.seasonGames, {
      query: { seasonId, ids: ids.join(), limit: ids.length },
    });
    setMovedIn((earlier) => [...earlier, ...changed.games]);
    list.replace(
      getValues("fixtures").flatMap((fixture) => {
        const game = changed.games.find(({ id }) => id === fixture.id);
        if (!game) return fixture;
        return game.state === "cancelled" ? [] : draftOfMovedGame(game, getValues("date"));
      }),
    );
    throw error;
  }

  const lastDate = useRef(opening.date);
  function followDate({ values: { date: to, fixtures } }: { values: MatchDayDraft }): void {
    const from = lastDate.current;
    if (to === from || !isWholeDate(to)) return;
    lastDate.current = to;
    for (const [index, { id, date }] of fixtures.entries())
      if (isUnstarted(games.get(id))) setValue(`fixtures.${index}.date`, dateAfterMove(date, from, to));
  }
  useEffect(() =>
    subscribe({ name: "date", exact: true, formState: { values: true }, callback: followDate }),
  );

  function addFixture(homeTeamId = "", awayTeamId = ""): void {
    const { date, fixtures } = getValues();
    // A game that was played before its match day moved is no guide to the date.
    const guides = fixtures.map((fixture) =>
      isUnstarted(games.get(fixture.id)) ? fixture : { ...fixture, date },
    );
    const slot = nextSlot(
      { date, fixtures: guides },
      day && !stored ? draftOfDay(day) : undefined,
      gameMinutes,
    );
    const refereeId = officials.some(({ userId }) => userId === slot.refereeId) ? slot.refereeId : NO_REFEREE;
    list.append(
      { ...slot, id: newId(), homeTeamId, awayTeamId, refereeId, stored: null },
      { shouldFocus: false },
    );
  }

  function moveHere(game: ListedGame): void {
    setMovedIn([...movedIn, game]);
    list.append(draftOfMovedGame(game, getValues("date")), { shouldFocus: false });
  }

  function save(thenAddNext: boolean): void {
    addsNext.current = thenAddNext;
    form.submit();
  }

  return { form, list, stored, games, addFixture, moveHere, save };
}
