import { getCalendars, getLocales } from "expo-localization";

// A browser can report a tag such as en-US@posix, which Intl refuses.
const deviceLocale = () => getLocales()[0].languageTag.split("@")[0];

function formatter(options: Intl.DateTimeFormatOptions): (instant: string | Date) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (instant) => {
    format ??= new Intl.DateTimeFormat(deviceLocale(), {
      timeZone: getCalendars()[0].timeZone ?? undefined,
      ...options,
    });
    return format.format(new Date(instant));
  };
}

const DAY = { weekday: "short", day: "numeric", month: "short" } as const;
const TIME = { hour: "numeric", minute: "2-digit" } as const;

export const showTime = formatter(TIME);
export const showTimeToSecond = formatter({ ...TIME, second: "2-digit" });
export const showShortDay = formatter({ day: "numeric", month: "short" });
export const showDayAndTime = formatter({ ...DAY, ...TIME });

/** A match day's date is a plain date, so it is read in UTC and never shifts. */
export const showPlainDate = formatter({ ...DAY, year: "numeric", timeZone: "UTC" });
