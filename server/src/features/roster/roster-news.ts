import type { Topic } from "@flag-league/domain";
import type { Tx } from "../../platform/database/store";
import type { Db } from "../../platform/database/tables";
import { seasonChanged, teamChanged } from "../../platform/live/publish";
import { notify, type News } from "../feed/news";
import { coachesOf, teamRow } from "./teams";

/** Every season that the team has asked to be in. */
export const seasonsOfTeam = (db: Db, teamId: string) =>
  db
    .selectFrom("registrations")
    .innerJoin("seasons", "seasons.id", "registrations.seasonId")
    .select(["leagueId", "seasonId", "seasons.number as seasonNumber"])
    .where("teamId", "=", teamId);

export const currentSeasonsOf = (db: Db, teamId: string) =>
  seasonsOfTeam(db, teamId)
    .where("registrations.status", "=", "approved")
    .where("seasons.status", "<>", "closed")
    .execute();

/** Tells the team, and its leagues, whose referees hold its roster for use offline. */
export async function rosterChanged(tx: Tx, teamId: string, also: readonly Topic[] = []): Promise<void> {
  for (const season of await currentSeasonsOf(tx.db, teamId)) {
    seasonChanged(tx, season, "roster", { teamId });
    for (const topic of also) seasonChanged(tx, season, topic);
  }
  teamChanged(tx, teamId, "roster");
}

type TeamNews = Pick<News, "type" | "subjectId"> & { text(teamName: string): string };

export async function tellOfTeam(
  tx: Tx,
  teamId: string,
  userIds: readonly string[],
  { text, ...news }: TeamNews,
): Promise<void> {
  const { name } = await teamRow(tx.db, teamId);
  await notify(tx, userIds, { ...news, text: text(name), refKind: "team", refId: teamId });
}

export const tellOfRole = (tx: Tx, teamId: string, userId: string, text: TeamNews["text"]): Promise<void> =>
  tellOfTeam(tx, teamId, [userId], { type: "role", text });

/** Tells the coaches what someone did, unless they did it themselves. */
export async function tellTeamCoaches(tx: Tx, teamId: string, news: TeamNews): Promise<void> {
  const coachIds = (await coachesOf(tx.db, teamId)).map(({ userId }) => userId);
  const others = coachIds.filter((userId) => userId !== news.subjectId);
  await tellOfTeam(tx, teamId, others, news);
}
