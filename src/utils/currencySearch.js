import countryToCurrency from "country-to-currency";
import symbolOf from "currency-symbol-map";

import { COUNTRY_NAMES } from "./countryNames";
import { CURRENCIES } from "./money";
import { makeSearch } from "./search";

// These come first where several share a sign or a name, the likeliest last.
const COMMON = [
  "DKK",
  "NOK",
  "SEK",
  "CHF",
  "PHP",
  "INR",
  "NZD",
  "MXN",
  "AUD",
  "CAD",
  "CNY",
  "JPY",
  "GBP",
  "EUR",
  "USD",
];

const countriesUsing = (code) => [...COUNTRY_NAMES.keys()].filter((key) => countryToCurrency[key] === code);

export default makeSearch(
  CURRENCIES.map(({ code, name }) => {
    const countries = countriesUsing(code).flatMap((key) => COUNTRY_NAMES.get(key));
    const symbol = symbolOf(code);
    const nouns = name.split(" ").flatMap((word) => [word, `${word}s`]);
    return {
      value: code,
      label: code,
      detail: symbol ? `${name} · ${symbol}` : name,
      names: [code, name, symbol, ...nouns, ...countries],
      area: code,
      weight: COMMON.indexOf(code) + (countries.length > 0 ? 2 : 1),
    };
  }),
);
