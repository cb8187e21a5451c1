import { saveRota } from "../../store/actions/series";
import { useAppStore, useToday } from "../../store/appStore";
import { addDays, later, startOfWeek } from "../../utils/calendar";
import { weekdayName } from "../../utils/dates";
import { addedMessage } from "../../words/rotaWords";
import Chips from "../forms/Chips";
import FormField from "../forms/FormField";
import { useEditor } from "../forms/useEditor";
import { useForm, useFormState } from "../forms/useForm";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Inline from "../ui/Inline";
import Page from "../ui/Page";
import Panel from "../ui/Panel";
import { offerUndo } from "../ui/toasts";
import RotaCount from "./RotaCount";
import RotaDays from "./RotaDays";
import { lastOfWeeks, readRotaValues, toRotaValues } from "./rotaForm";
import RotaRange from "./RotaRange";
import RotaReview from "./RotaReview";
import RotaShift from "./RotaShift";
import RotaWeek from "./RotaWeek";

const PATTERNS = [
  { value: "weekdays", label: "On weekdays" },
  { value: "cycle", label: "In a cycle" },
  { value: "days", label: "Pick days" },
  { value: "week", label: "Copy a week" },
];

const weekdaysFrom = (weekStart) =>
  Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7).map((weekday) => ({
    value: weekday,
    label: weekdayName(weekday, "short"),
    name: weekdayName(weekday),
  }));

/** Adds many shifts at `job` at once, from `shift` or from its `usual` ones. `children` go at the top. */
export default function RotaEditor({ job, shift, usual, children }) {
  const weekStart = useAppStore((state) => state.settings.weekStart);
  const today = useToday(job.timezone);
  const after = shift?.periodDate ?? today;
  const form = useForm(
    () =>
      toRotaValues({
        job,
        shift,
        usual: usual[0],
        after: later(after, today),
        week: startOfWeek(after, weekStart),
      }),
    (values) => readRotaValues(values, job),
  );
  const { save } = useEditor(form);
  const pattern = useFormState(form, ({ values }) => values.pattern);

  const choosePattern = (next) => {
    const firstDate = addDays(form.getState().values.week, 7);
    const nextWeek = next === "week" &&
      pattern !== "week" && { firstDate, lastDate: lastOfWeeks(firstDate, 1) };
    form.update({ pattern: next, ...nextWeek });
  };
  const add = async (rota) => {
    const saved = await saveRota(rota, { jobs: [{ id: job.id, currency: job.currency }] });
    return saved && offerUndo(addedMessage(saved), saved.undo);
  };

  const footer = (
    <Inline>
      <RotaCount form={form} />
      <ActionButton title="Add shifts" icon="checkmark" onPress={() => save(add)} />
    </Inline>
  );

  return (
    <Page tag={job.name} title="Repeat shifts" footer={footer}>
      <Panel>
        {children}
        <FormField
          form={form}
          name="pattern"
          as={Chips}
          label="Repeat"
          options={PATTERNS}
          onChange={choosePattern}
        />
      </Panel>
      {pattern !== "week" && <RotaShift form={form} job={job} usual={shift ? [] : usual} />}
      <Panel title="Days">
        {pattern === "weekdays" && (
          <FormField
            form={form}
            name="weekdays"
            as={Chips}
            multiple
            label="Every"
            options={weekdaysFrom(weekStart)}
          />
        )}
        {pattern === "cycle" && (
          <Columns minWidth={100}>
            <FormField form={form} name="daysOn" label="Days on" inputMode="numeric" />
            <FormField form={form} name="daysOff" label="Days off" inputMode="numeric" />
          </Columns>
        )}
        {pattern === "week" && <RotaWeek form={form} job={job} />}
        {pattern === "days" ? (
          <RotaDays form={form} job={job} />
        ) : (
          <RotaRange form={form} firstHint={pattern === "cycle" ? "The first of the days on." : null} />
        )}
      </Panel>
      <RotaReview form={form} />
    </Page>
  );
}
