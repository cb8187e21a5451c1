import { useState } from "react";

import { changesIn } from "../../pay/history";
import { changeSettings, setCurrency } from "../../store/actions/settings";
import { useAppStore } from "../../store/appStore";
import { loadDates } from "../../store/queries/plans";
import { usePlan } from "../../store/queries/usePlan";
import { formatDate } from "../../utils/dates";
import ChangeSheet from "../forms/ChangeSheet";
import CurrencyField from "../forms/CurrencyField";
import FromWhichDate from "../forms/FromWhichDate";
import SelectField from "../forms/SelectField";
import { WEEKDAY_OPTIONS } from "../forms/weekdayOptions";
import ActionButton from "../ui/ActionButton";
import Panel from "../ui/Panel";
import Stack from "../ui/Stack";
import { offerUndo } from "../ui/toasts";
import Txt from "../ui/Txt";
import { useAction } from "../ui/useAction";

const ROUNDINGS = [
  { value: "none", label: "None" },
  { value: "hundredth", label: "Nearest 0.01 h" },
];

function PendingChange({ set, onEnd }) {
  const run = useAction();
  const preview = usePlan({ kind: "settings", set });
  const apply = async () => {
    if (offerUndo("Settings changed", await changeSettings(set, { from: preview.change.from }))) onEnd();
  };
  return (
    <Stack>
      <FromWhichDate preview={preview} term="options" />
      <ActionButton title="Apply" onPress={() => run(apply)} />
      <ActionButton title="Leave it as it was" variant="secondary" onPress={onEnd} />
    </Stack>
  );
}

/** Since when the settings have been as they are, with a way to correct that day. */
function LatestChange({ settings }) {
  const [isMoving, setMoving] = useState(false);
  const latest = changesIn(settings, "pastOptions").at(-1);
  if (!latest) return null;
  const set = Object.fromEntries(latest.fields.map((field) => [field, settings[field]]));
  return (
    <Stack>
      <Txt variant="small">{`Periods that start before ${formatDate(latest.from)} keep the week start and rounding that they had.`}</Txt>
      <ActionButton title="Change that day" variant="outline" compact onPress={() => setMoving(true)} />
      {isMoving && (
        <ChangeSheet
          title="Change its first day"
          action="Apply"
          term="options"
          change={{ kind: "settings", revert: true, set }}
          onDone={(undo) => offerUndo("Settings changed", undo)}
          onClose={() => setMoving(false)}
        />
      )}
    </Stack>
  );
}

/** A choice applies at once, unless some shift's pay depends on its first day. */
export default function PaySettings() {
  const run = useAction();
  const settings = useAppStore((state) => state.settings);
  const [pending, setPending] = useState(null);

  const choose = async (choice) => {
    const changed = Object.entries({ ...pending, ...choice }).filter(
      ([name, value]) => value !== settings[name],
    );
    const set = Object.fromEntries(changed);
    const isAsked = changed.length > 0 && (await loadDates({ kind: "settings", set })).options?.isAsked;
    if (changed.length > 0 && !isAsked) await changeSettings(set);
    setPending(isAsked ? set : null);
  };
  const option = (name) => ({
    value: pending?.[name] ?? settings[name],
    onChange: (value) => run(() => choose({ [name]: value })),
  });

  return (
    <Panel title="Pay">
      <CurrencyField
        value={settings.currency}
        hint="For new jobs."
        onChange={(code) => run(() => setCurrency(code))}
      />
      <SelectField
        label="Week starts on"
        options={WEEKDAY_OPTIONS}
        hint="For weekly overtime, unless a job has its own."
        {...option("weekStart")}
      />
      <SelectField
        label="Rounding of hours"
        options={ROUNDINGS}
        hint="At 0.01 h, a shift of 7:20 is paid as 7.33 h."
        {...option("rounding")}
      />
      {pending ? (
        <PendingChange set={pending} onEnd={() => setPending(null)} />
      ) : (
        <LatestChange settings={settings} />
      )}
    </Panel>
  );
}
