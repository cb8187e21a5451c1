// How the phone's region writes dates and numbers. Intl's formatters are slow to make, so each is kept.

let region;

/** `locale` is a language and a region, such as "de-DE". Dates stay Gregorian, and digits 0 to 9. */
export function setRegion({ locale, uses24hourClock, timezone = "UTC" }) {
  region = { tag: `${locale}-u-ca-gregory-nu-latn`, uses24hourClock, timezone, made: new Map() };
}

setRegion({ locale: "en-US", uses24hourClock: true });

function once(key, make) {
  if (!region.made.has(key)) region.made.set(key, make(region.tag));
  return region.made.get(key);
}

export const homeZone = () => region.timezone;

export const uses24hourClock = () => region.uses24hourClock;

/** `key` must differ wherever `options` do. */
export const numberFormat = (key, options) => once(key, (tag) => new Intl.NumberFormat(tag, options));

export const decimalMark = () =>
  once("decimal mark", () => (numberFormat("plain").format(1.5).includes(",") ? "," : "."));

/** Returns a function that writes a "YYYY-MM-DD" date with these Intl options. */
export function dateWriter(options) {
  const make = (tag) => ({
    formatter: new Intl.DateTimeFormat(tag, { ...options, timeZone: "UTC" }),
    written: new Map(),
  });
  return (date) => {
    const { formatter, written } = once(options, make);
    if (!written.has(date)) written.set(date, formatter.format(Date.parse(date)));
    return written.get(date);
  };
}
