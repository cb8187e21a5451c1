import { wrongProduct } from "../../paystub/check/earningsLines";
import { countsInFor, withWorkedOut } from "../../paystub/check/workedOut";
import { SURE_CONFIDENCE } from "../../paystub/parse/confidence";
import { FIELD_NAMES } from "../../paystub/parse/reading";
import { DATE_FIELDS, HOUR_FIELDS, PAY_FIELDS, validateLine, validateStub } from "../../records/paystub";
import { parseRoundedHours } from "../../utils/hours";
import { parseAmount, parseRate, typedAmount, typedRate } from "../../utils/money";
import { formatNumber, parseDecimal } from "../../utils/numbers";
import { inHundredths } from "../../paystub/check/stubSide";
import { parseFields } from "../forms/useForm";

/** A form's `link` is a period's first date, this, or null to follow the stub's dates. */
export const UNLINKED = "unlinked";

export const typedHours = (hours) => (hours == null ? "" : formatNumber(hours, 2, 2));

/** Stubs print hours as 38.33, 38:20 or 38.333, which are all kept to the hundredth. */
export function parseStubHours(text) {
  const usual = parseRoundedHours(text);
  const { value } = parseDecimal(text, 4);
  return usual.error && value != null ? { value: inHundredths(value) } : usual;
}

export const forHours = (make) => Object.fromEntries(HOUR_FIELDS.map((name) => [name, make(name)]));

export const typedTotal = (name, value, currency) =>
  name === "grossMinor" ? typedAmount(value, currency) : typedHours(value);

/** Each line's fields are values of the form, under the line's key in `lineKeys`. */
export const lineField = (key, name) => `line.${key}.${name}`;

export function lineValues(key, line, currency) {
  const texts = {
    label: line.label ?? "",
    hours: typedHours(line.hours),
    rateMinor: typedRate(line.rateMinor, currency),
    amountMinor: typedAmount(line.amountMinor, currency),
  };
  return Object.fromEntries(Object.entries(texts).map(([name, text]) => [lineField(key, name), text]));
}

export const toStubValues = (stub, currency) => ({
  stub,
  ...Object.fromEntries(DATE_FIELDS.map((name) => [name, stub[name]])),
  ...Object.fromEntries(PAY_FIELDS.map((name) => [name, typedTotal(name, stub[name], currency)])),
  workedOut: stub.workedOut,
  lineKeys: stub.lines.map((_, key) => key),
  nextLineKey: stub.lines.length,
  ...Object.assign({}, ...stub.lines.map((line, key) => lineValues(key, line, currency))),
});

const signed = (parse) => (text) => {
  const [, minus, digits] = text.trim().match(/^[\u200e\u200f\u061c]*([-−]?)(.*)$/s);
  const result = parse(digits);
  return minus && result.value ? { value: -result.value } : result;
};

function readLine(values, key, currency) {
  const textOf = (name) => values[lineField(key, name)];
  const parsers = {
    hours: signed(parseStubHours),
    rateMinor: signed((text) => parseRate(text, currency)),
    amountMinor: signed((text) => parseAmount(text, currency)),
  };
  const texts = Object.fromEntries(Object.keys(parsers).map((name) => [name, textOf(name)]));
  const { parsed, errors } = parseFields(texts, parsers);
  const label = textOf("label").trim();
  // The reader may know more about a line's hours than its label says.
  const first = values.stub.lines[key];
  const line = {
    label,
    ...parsed,
    countsIn: first?.label === label ? (first.countsIn ?? null) : countsInFor(label),
  };
  const all = Object.entries({ ...validateLine(line, currency), ...errors });
  return { line, errors: all.map(([name, message]) => [lineField(key, name), message]) };
}

const isBlankLine = ({ label, hours, rateMinor, amountMinor }) =>
  label === "" && [hours, rateMinor, amountMinor].every((value) => value === null);

/** Besides the record, `lines` has each line by its key, with what its `product` should be if it is wrong. */
export function readStubValues(values, currency) {
  const { parsed, errors } = parseFields(values, {
    ...forHours(() => parseStubHours),
    grossMinor: (text) => parseAmount(text, currency),
  });
  const read = values.lineKeys.map((key) => ({ key, ...readLine(values, key, currency) }));
  const record = withWorkedOut({
    ...values.stub,
    ...Object.fromEntries(DATE_FIELDS.map((name) => [name, values[name]])),
    ...parsed,
    workedOut: values.workedOut,
    lines: read.map(({ line }) => line).filter((line) => !isBlankLine(line)),
  });
  return {
    record,
    lines: Object.fromEntries(read.map(({ key, line }) => [key, { ...line, product: wrongProduct(line) }])),
    errors: {
      ...validateStub(record, currency),
      ...errors,
      ...Object.fromEntries(read.flatMap((it) => it.errors)),
    },
  };
}

/** The fields that still hold a value the reader was unsure of. */
export const doubtfulFields = (reading, record) =>
  FIELD_NAMES.filter(
    (name) => reading?.confidence[name] < SURE_CONFIDENCE && record[name] === reading.fields[name],
  );

/** Whether the line with this key is still as the reader gave it, unsure. */
export function isDoubtfulLine(reading, key, line) {
  const read = reading?.lines?.[key];
  const isAsRead = () => ["hours", "rateMinor", "amountMinor"].every((name) => read[name] === line?.[name]);
  return read?.confidence < SURE_CONFIDENCE && isAsRead();
}
