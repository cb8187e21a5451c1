import { corner, space } from "../../constants/tokens";
import { periodContaining } from "../../pay/periods";
import { addDays } from "../../utils/calendar";
import { formatDay } from "../../utils/dates";
import { FREQUENCY_NAMES } from "../../words/jobWords";
import Panel from "../ui/Panel";
import ZoneField from "../forms/ZoneField";
import SelectField from "../forms/SelectField";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import WhenField from "../forms/WhenField";
import { themedStyles } from "../ui/theme";

const PERIODS_SHOWN = 3;

const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_NAMES).map(([value, label]) => ({ value, label }));

function comingPeriods(job, today) {
  const periods = [periodContaining(job, today)];
  while (periods.length < PERIODS_SHOWN) periods.push(periodContaining(job, addDays(periods.at(-1).end, 1)));
  return periods;
}

export default function ScheduleFields({ form, today }) {
  const styles = useStyles();
  const { values, errors } = form;
  const needsAnchor = values.payFrequency !== "semimonthly";
  return (
    <Panel title="Pay schedule">
      <SelectField
        label="Pay frequency"
        options={FREQUENCY_OPTIONS}
        hint={needsAnchor ? null : "The 1st to the 15th, and the 16th to the month's end."}
        {...form.field("payFrequency")}
      />
      {(needsAnchor || errors.anchorDate) && (
        <WhenField
          label="First day of a pay period"
          hint="Any period will do: see a paystub. This is not the payday."
          {...form.field("anchorDate")}
        />
      )}
      {!errors.anchorDate && (
        <Stack testID="coming periods" gap={space.xs} style={styles.coming}>
          <Txt variant="label" color="blue">
            This period and the next
          </Txt>
          {comingPeriods(values, today).map(({ start, end }) => (
            <Txt key={start} figures>{`${formatDay(start)} – ${formatDay(end)}`}</Txt>
          ))}
        </Stack>
      )}
      <ZoneField {...form.field("timezone")} />
    </Panel>
  );
}

const useStyles = themedStyles(({ palette }) => ({
  coming: { padding: space.md, borderRadius: corner.field, backgroundColor: palette.tint },
}));
