import { useState } from "react";

import ActionButton from "../components/ui/ActionButton";
import Chips from "../components/forms/Chips";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Stack from "../components/ui/Stack";
import Toggle from "../components/forms/Toggle";
import Txt from "../components/ui/Txt";
import { useAction } from "../components/ui/useAction";
import { useJob } from "../store/appStore";
import { exportReport } from "../store/actions/exports";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { formatRange } from "../utils/dates";
import { formatMoney } from "../utils/money";
import { plural } from "../utils/numbers";

const FORMATS = [
  { value: "pdf", label: "PDF", hint: "To read, print or hand to a manager." },
  { value: "csv", label: "CSV", hint: "To open in a spreadsheet." },
];

const SECTIONS = [
  { key: "summary", label: "Summary", hint: "The gross, by kind of pay." },
  { key: "shifts", label: "Shifts", hint: "Each shift and bonus, with your notes." },
  { key: "comparison", label: "Comparison", hint: "Your records beside the paystub.", needsStub: true },
];

/** Makes a report of `jobId`'s period around `date`. */
export default function ExportScreen({ route }) {
  const { jobId, date } = route.params;
  const { name, currency } = useJob(jobId);
  const { data: statement } = useQuery(loadStatement, jobId, date);
  const run = useAction();
  const [format, setFormat] = useState(FORMATS[0].value);
  const [wanted, setWanted] = useState({ summary: true, shifts: true, comparison: true });
  if (!statement) return <Page tag={name} title="Export" />;

  const hasStub = statement.stubs.length > 0;
  const offered = SECTIONS.filter(({ needsStub }) => hasStub || !needsStub);
  const sections = offered.map(({ key }) => key).filter((key) => wanted[key]);
  const { label: formatName, hint: formatHint } = FORMATS.find(({ value }) => value === format);
  const footer = (
    <ActionButton
      title={sections.length > 0 ? `Export ${formatName}` : "Choose a section"}
      icon="share-outline"
      disabled={sections.length === 0}
      onPress={() => run(() => exportReport(jobId, date, { format, sections }))}
    />
  );

  return (
    <Page tag={name} title="Export" footer={footer}>
      <Panel>
        <Stack gap={2}>
          <Txt variant="heading">{formatRange(statement)}</Txt>
          <Txt variant="small" figures>
            {`${plural(statement.shifts.length, "shift")} · ${formatMoney(statement.grossEstimate, currency)} estimated gross`}
          </Txt>
        </Stack>
        <Chips label="Format" options={FORMATS} hint={formatHint} value={format} onChange={setFormat} />
      </Panel>
      <Panel title="Include">
        {offered.map(({ key, label, hint }) => (
          <Toggle
            key={key}
            label={label}
            hint={hint}
            value={wanted[key]}
            onChange={(value) => setWanted({ ...wanted, [key]: value })}
          />
        ))}
        {!hasStub && <Txt variant="small">Add this period’s paystub to include a comparison.</Txt>}
      </Panel>
      <Txt variant="small" center>
        Reports are made on this device, and say that they are estimates, not advice.
      </Txt>
    </Page>
  );
}
