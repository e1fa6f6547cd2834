const KICK_OFF = "2027-01-10T23:30:00Z";

/** The module as a device loads it, since it keeps each format that it has made. */
function datesWith(getLocales) {
  jest.resetModules();
  require("expo-localization").getLocales.mockImplementation(getLocales);
  return require("./dates");
}

const speaking = (languageTag) => () => [{ languageTag }];

function refuseDeviceZone(minutesBehindUtc) {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(minutesBehindUtc);
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (!options?.timeZone) throw new RangeError("Invalid time zone specified: Etc/Unknown");
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["en-GB", /^Sun,? 10 Jan 2027$/],
  ["en-GB@posix", /^Sun,? 10 Jan 2027$/],
  ["C", /^Sun, Jan 10, 2027$/],
  ["en_GB.UTF-8", /^Sun, Jan 10, 2027$/],
  ["", /^Sun, Jan 10, 2027$/],
])("a device whose locale is '%s' shows a date", (languageTag, shown) => {
  expect(datesWith(speaking(languageTag)).showPlainDate("2027-01-10")).toMatch(shown);
});

test("a locale that cannot be read at all gives English", () => {
  const dates = datesWith(() => {
    throw new RangeError("Incorrect locale information provided");
  });
  expect(dates.showPlainDate("2027-01-10")).toBe("Sun, Jan 10, 2027");
});

test("a time zone that Intl refuses still gives the device's own day and time", () => {
  refuseDeviceZone(-120);
  const { showShortDay, showTime } = datesWith(speaking("en-GB"));
  expect([showShortDay(KICK_OFF), showTime(KICK_OFF)]).toEqual(["11 Jan", "1:30"]);
});

test("with both refused, a time is still local and a plain date does not shift", () => {
  refuseDeviceZone(300);
  const { showPlainDate, showTime } = datesWith(speaking("C"));
  expect(showTime(KICK_OFF)).toMatch(/^6:30\sPM$/);
  expect(showPlainDate("2027-01-10")).toBe("Sun, Jan 10, 2027");
});
