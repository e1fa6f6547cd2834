import {
  endpoints,
  SETTING_NAMES,
  showSetting,
  storedSettings,
  type League,
  type LeagueSettings,
} from "@flag-league/domain";
import { useEffect, useRef } from "react";
import { isTemporary, RequestError, useApiForm, write } from "@/api";
import { useLeaveGuard } from "@/components/ui";
import { toast } from "@/lib/toast";
import { goBack } from "@/lib/url-state";

/** `save` returns where to go once it has saved. */
export function useLeagueForm(
  start: LeagueSettings,
  save: (settings: LeagueSettings) => Promise<() => void>,
) {
  const form = useApiForm(endpoints.createLeague.body, start, async (settings) => {
    leave(await save(settings));
  });
  const leave = useLeaveGuard(form);
  return form;
}

/** Saves only what this admin edited, while the other fields follow what other admins save. */
export function useSettingsForm(league: League) {
  const stored = storedSettings.parse(league);
  /** What each field's edit began from. A setting left out is saved as it is shown. */
  const seen = useRef<Partial<LeagueSettings>>({ ...stored });

  const form = useLeagueForm(stored, async (settings) => {
    try {
      await write(endpoints.saveLeague, {
        params: { id: league.id },
        body: { ...settings, seen: seen.current },
      });
    } catch (error) {
      for (const name of SETTING_NAMES) {
        const mayBeSaved =
          isTemporary(error) && showSetting(settings, name) !== showSetting(seen.current, name);
        const wasWarned =
          error instanceof RequestError &&
          error.code === "setting_changed" &&
          error.details.field?.startsWith(name);
        if (mayBeSaved || wasWarned) delete seen.current[name];
      }
      throw error;
    }
    toast("good", "League saved");
    return () => goBack(`/leagues/${league.id}`);
  });

  const { getValues, resetField } = form;
  useEffect(() => {
    for (const name of SETTING_NAMES) {
      const typed = showSetting(getValues() as LeagueSettings, name);
      if (typed !== showSetting(seen.current, name) || typed === showSetting(league, name)) continue;
      seen.current = { ...seen.current, [name]: league[name] };
      resetField(name, { defaultValue: league[name] });
    }
  }, [league, getValues, resetField]);
  return form;
}
