import { getLocales } from "expo-localization";

type Format = (moment: Date) => string;

const MINUTE_MS = 60_000;

/** A device can report a locale, such as C or en-US@posix, or a time zone that its own Intl refuses. */
function accepted(locale: string | undefined, options: Intl.DateTimeFormatOptions): Format | undefined {
  try {
    const format = new Intl.DateTimeFormat(locale, options);
    return (moment) => format.format(moment);
  } catch {
    return undefined;
  }
}

function deviceLocale(): string | undefined {
  try {
    return getLocales()[0].languageTag.split("@")[0];
  } catch {
    // In a browser, reading the locale goes through Intl too.
    return undefined;
  }
}

/** For a zone that Intl refuses. `Date` still knows how far it is from UTC. */
function byOffset(locale: string | undefined, options: Intl.DateTimeFormatOptions): Format {
  const inUtc = { ...options, timeZone: "UTC" };
  const format = accepted(locale, inUtc) ?? new Intl.DateTimeFormat("en", inUtc).format;
  return (moment) => format(new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS));
}

function formatter(options: Intl.DateTimeFormatOptions): (instant: string | Date) => string {
  let format: Format | undefined;
  return (instant) => {
    format ??=
      accepted(deviceLocale(), options) ?? accepted("en", options) ?? byOffset(deviceLocale(), options);
    return format(new Date(instant));
  };
}

const DAY = { weekday: "short", day: "numeric", month: "short" } as const;
const TIME = { hour: "numeric", minute: "2-digit" } as const;

export const showTime = formatter(TIME);
export const showTimeToSecond = formatter({ ...TIME, second: "2-digit" });
export const showShortDay = formatter({ day: "numeric", month: "short" });
export const showDate = formatter({ day: "numeric", month: "short", year: "numeric" });
export const showDayAndTime = formatter({ ...DAY, ...TIME });

/** A match day's date is a plain date, so it is read in UTC and never shifts. */
export const showPlainDate = formatter({ ...DAY, year: "numeric", timeZone: "UTC" });
