import { useUrlChoice } from "@/lib/url-state";
import { Chips } from "./Choices";

type NamedSeason = { id: string; name: string; leagueName?: string };

/** The season that a detail page shows, at first `start` or the newest, and its selector if there is a choice. */
export function useSeasonChoice<Season extends NamedSeason>(seasons: readonly Season[] = [], start?: string) {
  const spansLeagues = seasons.some(({ leagueName }) => leagueName !== seasons[0]?.leagueName);
  const options = seasons.map(({ id, name, leagueName }) => ({
    value: id,
    label: spansLeagues ? `${leagueName} · ${name}` : name,
  }));
  const [seasonId, choose] = useUrlChoice("season", options, start);
  return {
    season: seasons.find(({ id }) => id === seasonId),
    selector: options.length > 1 && (
      <Chips label="Season" options={options} value={seasonId} onChange={choose} scrolls />
    ),
  };
}
