import { getLocales } from "expo-localization";

/** A device can report a locale, such as C or en-US@posix, that its own Intl refuses. */
function accepted(
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat(locale, options);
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

/** No time zone is named, so Intl uses the device's own, as `Date` does, and has none to refuse. */
function formatter(options: Intl.DateTimeFormatOptions): (instant: string | Date) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (instant) => {
    format ??= accepted(deviceLocale(), options) ?? new Intl.DateTimeFormat("en", options);
    return format.format(new Date(instant));
  };
}

const DAY = { weekday: "short", day: "numeric", month: "short" } as const;
const TIME = { hour: "numeric", minute: "2-digit" } as const;

export const showTime = formatter(TIME);
export const showTimeToSecond = formatter({ ...TIME, second: "2-digit" });
export const showShortDay = formatter({ day: "numeric", month: "short" });
export const showDate = formatter({ day: "numeric", month: "short", year: "numeric" });
export const showDateAndTime = formatter({ ...DAY, year: "numeric", ...TIME });
export const showDayAndTime = formatter({ ...DAY, ...TIME });

/** A match day's date is a plain date, so it is read in UTC and never shifts. */
export const showPlainDate = formatter({ ...DAY, year: "numeric", timeZone: "UTC" });
