// How the phone's region writes dates and numbers. Intl's formatters are slow to make, so each is kept.

let region;

/** `locale` is a language and a region, such as "de-DE". Dates stay Gregorian, and digits 0 to 9. */
export function setRegion({ locale, uses24hourClock, timezone = "UTC" }) {
  region = { tag: `${locale}-u-ca-gregory-nu-latn`, uses24hourClock, timezone, made: new Map() };
}

setRegion({ locale: "en-US", uses24hourClock: true });

export function oncePerRegion(key, make) {
  if (!region.made.has(key)) region.made.set(key, make(region.tag));
  return region.made.get(key);
}

export const homeZone = () => region.timezone;

export const uses24hourClock = () => region.uses24hourClock;

// On iOS, Hermes formats numbers without the tag's extension, so Arabic or Bengali would get their own digits.
const numberTag = () =>
  oncePerRegion("number tag", (tag) => (new Intl.NumberFormat(tag).format(1) === "1" ? tag : "en-US"));

/** `key` must differ wherever `options` do. */
export const numberFormat = (key, options) =>
  oncePerRegion(key, () => new Intl.NumberFormat(numberTag(), options));

export const decimalMark = () =>
  oncePerRegion("decimal mark", () => (numberFormat("plain").format(1.5).includes(",") ? "," : "."));

// Hermes also asks iOS for the calendar by a name that it does not know.
const dateTag = () =>
  oncePerRegion("date tag", (tag) => {
    const year = new Intl.DateTimeFormat(tag, { year: "numeric", timeZone: "UTC" });
    return year.format(Date.UTC(2000, 5)).includes("2000") ? tag : "en-GB";
  });

/** Returns a function that writes a "YYYY-MM-DD" date with these Intl options. */
export function dateWriter(options) {
  const make = () => ({
    formatter: new Intl.DateTimeFormat(dateTag(), { ...options, timeZone: "UTC" }),
    written: new Map(),
  });
  return (date) => {
    const { formatter, written } = oncePerRegion(options, make);
    if (!written.has(date)) written.set(date, formatter.format(Date.parse(date)));
    return written.get(date);
  };
}
