import { likeliestShortfall, likelyBackPay, spareOf } from "../../paystub/check/backPay";
import { HOUR_FIELDS, validateBackPay } from "../../records/paystub";
import { saveBackPay } from "../../store/actions/differences";
import { formatRange } from "../../utils/dates";
import { formatMoney, parseAmount, typedAmount } from "../../utils/money";
import { describeStub } from "../../words/stubWords";
import AmountField from "../forms/AmountField";
import FormField from "../forms/FormField";
import HoursField from "../forms/HoursField";
import SelectField from "../forms/SelectField";
import { useEditor } from "../forms/useEditor";
import { parseFields, useForm } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Page from "../ui/Page";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import { forHours, parseStubHours, typedHours } from "./stubForm";

const HOUR_LABELS = { regularHours: "Regular hours", otHours: "Overtime hours", totalHours: "Total hours" };

const toValues = (part, currency) => ({
  start: part.start,
  amountMinor: typedAmount(part.amountMinor, currency),
  ...forHours((name) => typedHours(part[name])),
});

function readValues(values, periods, currency) {
  const parsers = { amountMinor: (text) => parseAmount(text, currency), ...forHours(() => parseStubHours) };
  const { parsed, errors } = parseFields(values, parsers);
  const { start, end } = periods.find((period) => period.start === values.start);
  const record = { start, end, ...parsed };
  return { record, errors: { ...validateBackPay(record, currency), ...errors } };
}

/** Ties part of a stub to the earlier period that it repays, or edits such a `tie`. */
export default function BackPayEditor({ statement, comparison, repayable, tie }) {
  const { name, currency } = statement.job;
  const spare = spareOf(statement, comparison);
  const stub = tie?.stub ?? spare.stub;
  const isListed = !tie || repayable.periods.some(({ start }) => start === tie.part.start);
  const periods = isListed ? repayable.periods : [tie.part, ...repayable.periods];
  const shortfallOf = (start) => repayable.shortfalls.find((period) => period.start === start);
  const likelyFor = (start) =>
    toValues({ start, ...likelyBackPay(spare, comparison, shortfallOf(start)) }, currency);

  const form = useForm(
    () =>
      tie
        ? toValues(tie.part, currency)
        : likelyFor((likeliestShortfall(repayable.shortfalls, spare.spareMinor) ?? periods[0]).start),
    (values) => readValues(values, periods, currency),
  );
  const editor = useEditor(form);
  // The suggested figures follow the period until the user has typed their own.
  const choose = (start) => {
    const { values } = form.getState();
    const isUntouched = !tie && values.amountMinor === likelyFor(values.start).amountMinor;
    form.update(isUntouched ? likelyFor(start) : { start });
  };
  const optionOf = (period) => {
    const short = shortfallOf(period.start);
    const label = `${formatRange(period)}${short ? ` (${formatMoney(-short.openMinor, currency)} short)` : ""}`;
    return { value: period.start, label };
  };
  const printedHours = HOUR_FIELDS.filter((field) => stub[field] > 0);
  const { title, figures } = describeStub(stub, currency);
  const save = () => editor.save((part) => saveBackPay(stub, part, tie?.part));

  return (
    <Page
      tag={name}
      title="Back pay"
      footer={<ActionButton title="Save back pay" icon="checkmark" onPress={save} />}
    >
      <Txt color="textSoft">{`Part of this paystub (${title}: ${figures}) pays for an earlier period.`}</Txt>
      <Panel>
        <FormField
          form={form}
          name="start"
          as={SelectField}
          label="Period that it repays"
          options={periods.map(optionOf)}
          onChange={choose}
        />
        <FormField
          form={form}
          name="amountMinor"
          as={AmountField}
          label="Amount"
          currency={currency}
          hint="All of the shortfall, or part of it."
        />
      </Panel>
      {printedHours.length > 0 && (
        <Panel title="Hours in the back pay">
          <Txt variant="small">Only if the paystub counts them in these totals.</Txt>
          {printedHours.map((field) => (
            <FormField key={field} form={form} name={field} as={HoursField} label={HOUR_LABELS[field]} />
          ))}
        </Panel>
      )}
      {tie && (
        <ActionButton
          title="Remove back pay"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => editor.finish(() => saveBackPay(stub, null, tie.part))}
        />
      )}
    </Page>
  );
}
