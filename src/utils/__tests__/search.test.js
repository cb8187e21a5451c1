import searchCurrencies from "../currencySearch";
import searchZones from "../zoneSearch";
import { isZone } from "../zones";

describe.each(["America/Chicago", "Europe/Lisbon"])("from %s", (current) => {
  test.each([
    ["Seattle", "America/Los_Angeles"],
    ["houston", "America/Chicago"],
    ["Delhi", "Asia/Kolkata"],
    ["Germany", "Europe/Berlin"],
    ["Eastern Time", "America/New_York"],
    ["eastern standard time", "America/New_York"],
    ["EST", "America/New_York"],
    ["CST", "America/Chicago"],
    ["MST", "America/Denver"],
    ["PDT", "America/Los_Angeles"],
    ["Arizona", "America/Phoenix"],
    ["Texas", "America/Chicago"],
    ["El Paso", "America/Denver"],
    ["Portland", "America/Los_Angeles"],
    ["portland maine", "America/New_York"],
    ["los ang", "America/Los_Angeles"],
    ["America/New_York", "America/New_York"],
    ["sao paulo", "America/Sao_Paulo"],
    ["Ciudad Juárez", "America/Ciudad_Juarez"],
    ["UK", "Europe/London"],
    ["utc", "UTC"],
  ])("the first zone for %s is %s", (query, zone) => {
    expect(searchZones(query, current)[0].value).toBe(zone);
  });
});

test("every zone offered is one that the app knows, and none is a fixed abbreviation", () => {
  const offered = searchZones("").map(({ value }) => value);
  expect(offered.length).toBeGreaterThan(300);
  expect(offered.filter((name) => !isZone(name))).toEqual([]);
  expect(offered.filter((name) => !name.includes("/"))).toEqual(["UTC"]);
});

test.each([
  ["$", "USD"],
  ["euros", "EUR"],
  ["€", "EUR"],
  ["£", "GBP"],
  ["pounds", "GBP"],
  ["Mexico", "MXN"],
  ["Germany", "EUR"],
  ["canadian dollars", "CAD"],
  ["yen", "JPY"],
  ["inr", "INR"],
])("the first currency for %s is %s", (query, code) => {
  expect(searchCurrencies(query, "CHF")[0].value).toBe(code);
});

test("the currency in use leads those that share its sign", () => {
  expect(searchCurrencies("$", "AUD")[0].value).toBe("AUD");
});

test("nonsense finds nothing", () => {
  expect(searchZones("qqq")).toEqual([]);
});
