import { useState } from "react";

import { deviceRegion } from "../../device/region";
import { hasErrors } from "../../records/validation";
import { usualTaxYearStart } from "../../reports/ranges";
import { exportReport } from "../../store/actions/exports";
import { useAppStore } from "../../store/appStore";
import { loadReportOutline } from "../../store/queries/reports";
import { useQuery } from "../../store/queries/useQuery";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import { listInWords, plural } from "../../utils/numbers";
import Chips from "../forms/Chips";
import Toggle from "../forms/Toggle";
import ActionButton from "../ui/ActionButton";
import Notice from "../ui/Notice";
import Page from "../ui/Page";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import { showDone } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";
import { rangeErrors, rangeOf } from "./dateChoice";
import ReportDates from "./ReportDates";

const FORMATS = [
  { value: "pdf", label: "PDF", hint: "To read, print or hand to a manager." },
  { value: "csv", label: "CSV", hint: "To open in a spreadsheet, or to import again." },
];

const SECTIONS = [
  { key: "summary", label: "Summary", hint: "The gross, by kind of pay." },
  {
    key: "sums",
    label: "Each period’s sums",
    hint: "Its hours × rate, line by line.",
    isOffered: ({ isOnePeriod }) => !isOnePeriod,
  },
  { key: "shifts", label: "Shifts", hint: "Each shift and bonus, with your notes." },
  {
    key: "comparison",
    label: "Comparison",
    hint: "Your records beside the paystub.",
    isOffered: ({ hasStub }) => hasStub,
  },
  {
    key: "query",
    label: "Query for payroll",
    hint: "The difference, and its arithmetic.",
    isOffered: ({ hasQuery }) => hasQuery,
  },
];

// A spreadsheet sorts and filters best when it holds one table.
const USUAL_SECTIONS = {
  pdf: { summary: true, shifts: true, comparison: true, query: true },
  csv: { shifts: true },
};

function outlineText({ shiftCount, grosses }) {
  const amounts = listInWords(grosses.map(({ minor, currency }) => formatMoney(minor, currency)));
  return amounts
    ? `${plural(shiftCount, "shift")} · ${amounts} estimated gross`
    : "No shifts on these dates.";
}

const loadOutline = (jobIds, range) => range && loadReportOutline(jobIds, range);

/** Chooses a report's dates, jobs, format and sections. It opens on `kind` of dates around `date`. */
export default function ReportForm({ jobId, period, kind, date }) {
  const jobs = useAppStore((state) => state.jobs);
  const run = useAction();
  const [dates, setDates] = useState(() => ({
    kind,
    date,
    taxYearStart: usualTaxYearStart(deviceRegion().locale),
  }));
  const [chosenId, setChosenId] = useState(jobId ?? null);
  const [format, setFormat] = useState(FORMATS[0].value);
  const [wanted, setWanted] = useState(USUAL_SECTIONS);

  const onlyId = dates.kind === "period" ? jobId : chosenId;
  const chosenJobs = jobs.filter(({ id }) => !onlyId || id === onlyId);
  const jobIds = chosenJobs.map(({ id }) => id);
  const range = rangeOf(dates, period);
  const isValid = !hasErrors(rangeErrors(range));
  const { data: outline, isStale } = useQuery(loadOutline, jobIds, isValid ? range : null);
  const offered = SECTIONS.filter(
    ({ key, isOffered }) =>
      (!isOffered || (outline && isOffered(outline))) && (key !== "query" || format === "pdf"),
  );
  const sections = offered.map(({ key }) => key).filter((key) => wanted[format][key]);
  const { label: formatName, hint: formatHint } = FORMATS.find(({ value }) => value === format);

  const send = async () => {
    if ((await exportReport({ jobIds, range, format, sections })) === "saved") showDone("Report saved.");
  };
  const footer = (
    <ActionButton
      title={sections.length > 0 ? `Export ${formatName}` : "Choose a section"}
      icon="share-outline"
      disabled={sections.length === 0 || !outline || isStale}
      onPress={() => run(send)}
    />
  );

  return (
    <Page tag={chosenJobs.length === 1 ? chosenJobs[0].name : "All jobs"} title="Export" footer={footer}>
      <Panel>
        <ReportDates period={period} value={dates} onChange={setDates} />
        {jobs.length > 1 && dates.kind !== "period" && (
          <Chips
            label="Jobs"
            options={[
              { value: null, label: "All jobs" },
              ...jobs.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={chosenId}
            onChange={setChosenId}
          />
        )}
        {isValid && (
          <Stack gap={2} testID="report outline">
            <Txt variant="heading">{formatRange(range)}</Txt>
            <Txt variant="small" figures>
              {outline && !isStale ? outlineText(outline) : "Adding up…"}
            </Txt>
          </Stack>
        )}
        {outline?.cutCount > 0 && (
          <Notice>{`These dates cut ${plural(outline.cutCount, "pay period")}. Only the shifts within the dates are counted.`}</Notice>
        )}
      </Panel>
      <Panel title="Include">
        <Chips label="Format" options={FORMATS} hint={formatHint} value={format} onChange={setFormat} />
        {offered.map(({ key, label, hint }) => (
          <Toggle
            key={key}
            label={label}
            hint={hint}
            value={wanted[format][key]}
            onChange={(isOn) => setWanted({ ...wanted, [format]: { ...wanted[format], [key]: isOn } })}
          />
        ))}
        {outline?.isOnePeriod && !outline.hasStub && (
          <Txt variant="small">Add this period’s paystub to include a comparison.</Txt>
        )}
      </Panel>
      <Txt variant="small" center>
        Reports are made on this device, and say that they are estimates, not advice.
      </Txt>
    </Page>
  );
}
