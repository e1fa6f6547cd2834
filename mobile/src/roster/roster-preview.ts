import {
  readPastedList,
  refuseNewPlayers,
  groupBy,
  nameKey,
  withJerseys,
  type Team,
} from "@flag-league/domain";

export type RosterPreview = ReturnType<typeof previewRoster>;

/** What saving this text would do. Its players' ids start with `listId`, so that a second try adds nobody twice. */
export function previewRoster(text: string, team: Team, listId: string) {
  const { players, leftOut, problems } = readPastedList(text, team.name);
  const rows = players.map((player, place) => ({ ...player, id: `${listId}-${place}` }));
  const roster = team.roster.filter(({ userId }) => !rows.some(({ id }) => id === userId));
  const namesakes = groupBy([...roster, ...team.formerPlayers, ...rows], ({ displayName }) =>
    nameKey(displayName),
  );

  function warningFor({ row, displayName }: (typeof rows)[number]): string | undefined {
    const [first] = namesakes.get(nameKey(displayName)) ?? [];
    if (first && "userId" in first)
      return roster.includes(first)
        ? `Already on the roster, as #${first.jersey}`
        : "A former player has this name";
    return first?.row === row ? undefined : `Same name as row ${first?.row}`;
  }

  const refusals = refuseNewPlayers(rows, { roster, rosterMax: team.rosterMax });
  return {
    players: withJerseys(rows.slice(0, team.rosterMax), roster).map((player) => ({
      ...player,
      warning: warningFor(player),
    })),
    leftOut,
    problems: [...problems, ...refusals.map(({ message }) => message)],
  };
}
