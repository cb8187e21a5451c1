import zones from "@vvo/tzdb/raw-time-zones.json";

const initialsOf = (name) => name.includes(" ") && name.replace(/[^A-Z]/g, "");

/** Each country's name and its initials, such as UK, by its two-letter code. */
export const COUNTRY_NAMES = new Map(
  zones.map(({ countryCode, countryName }) => [countryCode, [countryName, initialsOf(countryName)]]),
);
