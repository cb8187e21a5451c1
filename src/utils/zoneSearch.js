// Two megabytes of cities: load this with import(), when a search opens.

import zones from "@vvo/tzdb/raw-time-zones.json";
import cities from "city-timezones/data/cityMap.json";

import { COUNTRY_NAMES } from "./countryNames";
import { makeSearch } from "./search";
import { zoneLabel } from "./zones";

// Someone who types EST or "Central Time" nearly always means the zone that changes its clocks.
const DAYLIGHT_SAVING_WEIGHT = 10;

const zoneByAlias = new Map(zones.flatMap((zone) => zone.group.map((alias) => [alias, zone])));
for (const zone of zones) zoneByAlias.set(zone.name, zone);

// The zone list is the fresher of the two, so it decides for the cities that it names, unless two share the name.
const zoneByCity = new Map(
  zones.flatMap((zone) => zone.mainCities.map((city) => [`${zone.countryCode} ${city}`, zone])),
);

const namesakes = new Map();
const keyOf = ({ iso2, city }) => `${iso2} ${city}`;
for (const city of cities) namesakes.set(keyOf(city), namesakes.has(keyOf(city)));

const zoneOfCity = (city) =>
  (!namesakes.get(keyOf(city)) && zoneByCity.get(keyOf(city))) || zoneByAlias.get(city.timezone);

const places = cities.map((city) => ({ ...city, zone: zoneOfCity(city) })).filter(({ zone }) => zone);

const people = new Map();
for (const { zone, pop } of places) people.set(zone, (people.get(zone) ?? 0) + pop);

const entryFor = (zone, place, found) => ({
  value: zone.name,
  label: zoneLabel(zone.name),
  detail: `${place} · ${zone.alternativeName}`,
  area: zone.countryCode,
  ...found,
});

const zoneEntries = zones.map((zone) =>
  entryFor(zone, zone.countryName, {
    names: [
      ...[zone.alternativeName, zone.abbreviation, zone.dstAbbreviation, zone.name],
      ...COUNTRY_NAMES.get(zone.countryCode),
    ],
    context: `${zone.group.filter((alias) => alias.includes("/")).join(" ")} standard daylight`,
    weight: (people.get(zone) ?? 0) * (zone.dstAbbreviation ? DAYLIGHT_SAVING_WEIGHT : 1),
  }),
);

const mainCityEntries = zones.flatMap((zone) =>
  zone.mainCities.map((city) => entryFor(zone, `${city}, ${zone.countryName}`, { names: [city], weight: 1 })),
);

const cityEntries = places.map(({ zone, city, province, country, iso3, state_ansi: state = "", pop }) =>
  entryFor(zone, `${city}, ${province || country}`, {
    names: [city, province, iso3 === "USA" && iso3],
    context: `${country} ${state}`,
    weight: pop,
  }),
);

const UTC = { value: "UTC", label: "UTC", detail: "No daylight saving", names: ["UTC"], area: "", weight: 0 };

export default makeSearch([...zoneEntries, ...mainCityEntries, ...cityEntries, UTC]);
