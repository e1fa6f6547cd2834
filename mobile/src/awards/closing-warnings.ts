import { awardTitle, countOf, endpoints, inSentence } from "@flag-league/domain";
import { request } from "@/api";

const MOST_NAMED = 3;

/** What closing a season would leave undone among its awards, as the server has them now. */
export async function closingWarnings(seasonId: string): Promise<string[]> {
  const [{ open }, { awards }] = await Promise.all([
    request(endpoints.awardSlots, { query: { seasonId, limit: 1 } }),
    request(endpoints.awards, { query: { seasonId, only: "flagged" } }),
  ]);
  const warnings = [];
  if (open > 0)
    warnings.push(
      `${countOf(open, "MVP award has", "MVP awards have")} not been given, and cannot be afterwards.`,
    );
  if (awards.length > 0) {
    const named = awards
      .slice(0, MOST_NAMED)
      .map((award) => `${inSentence(awardTitle(award.category, award.matchDayNumber))} ${award.displayName}`);
    const others = awards.length > MOST_NAMED ? ` and ${awards.length - MOST_NAMED} more` : "";
    warnings.push(
      `${countOf(awards.length, "award is", "awards are")} flagged, and cannot be revoked afterwards: ${named.join(", ")}${others}.`,
    );
  }
  return warnings;
}
