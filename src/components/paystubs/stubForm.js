import { SURE_CONFIDENCE } from "../../paystub/parse/confidence";
import { FIELD_NAMES } from "../../paystub/parse/reading";
import { HOUR_FIELDS, validateStub } from "../../paystub/check/stubRules";
import { parseHours } from "../../utils/hours";
import { parseAmount, plainAmount } from "../../utils/money";
import { parseFields } from "../forms/useForm";

/** A form's `link` is a period's first date, this, or null to follow the stub's dates. */
export const UNLINKED = "unlinked";

const forHours = (make) => Object.fromEntries(HOUR_FIELDS.map((name) => [name, make(name)]));

export const toStubValues = (stub, currency) => ({
  ...stub,
  ...forHours((name) => stub[name]?.toFixed(2) ?? ""),
  grossMinor: plainAmount(stub.grossMinor, currency),
});

export function readStubValues({ link, ...values }, currency) {
  const { parsed, errors } = parseFields(values, {
    ...forHours(() => parseHours),
    grossMinor: (text) => parseAmount(text, currency),
  });
  const record = { ...values, ...parsed };
  return { record, errors: { ...validateStub(record, currency), ...errors } };
}

/** The fields that still hold a value the reader was unsure of. */
export const doubtfulFields = (reading, record) =>
  FIELD_NAMES.filter(
    (name) => reading.confidence[name] < SURE_CONFIDENCE && record[name] === reading.fields[name],
  );
