import { space } from "../../constants/tokens";
import { MOST_PARTS } from "../../records/shift";
import Chips from "../forms/Chips";
import Field from "../forms/Field";
import RepeatedTimeChoice from "../forms/RepeatedTimeChoice";
import WhenField from "../forms/WhenField";
import ActionButton from "../ui/ActionButton";
import Columns from "../ui/Columns";
import Stack from "../ui/Stack";
import { tagOptions } from "./tagOptions";
import { useFormList } from "./useFormList";

/** The parts of a shift that have one of `tags`, each with its own times. */
export default function TimedTags({ form, tags }) {
  const parts = useFormList(form, "timedTags");
  if (tags.length === 0 && parts.rows.length === 0) return null;
  const add = () => {
    const { startTime, endTime } = form.getState().values;
    parts.add({ tag: tags[0], from: startTime, fromPick: null, until: endTime, untilPick: null });
  };

  return (
    <Field error={parts.error}>
      {parts.rows.map(({ tag }, index) => {
        const name = index === 0 ? "Part" : `Part ${index + 1}`;
        return (
          <Stack key={index} style={{ paddingBottom: space.md }}>
            <Chips
              label={`${name} of the shift with`}
              options={tagOptions(tags, [tag])}
              {...parts.field(index, "tag")}
            />
            <Columns>
              <WhenField mode="time" label={`${name} from`} {...parts.field(index, "from")} />
              <WhenField mode="time" label={`${name} until`} {...parts.field(index, "until")} />
            </Columns>
            {["from", "until"].map((key) => (
              <RepeatedTimeChoice
                key={key}
                form={form}
                name={`timedTags.${index}.${key}`}
                label={`“${key}”`}
                {...parts.field(index, `${key}Pick`)}
              />
            ))}
            <ActionButton
              title={`Remove ${name.toLowerCase()}`}
              variant="outline"
              compact
              onPress={() => parts.remove(index)}
            />
          </Stack>
        );
      })}
      {tags.length > 0 && parts.rows.length < MOST_PARTS && (
        <ActionButton title="Tag part of the shift" icon="add" variant="secondary" compact onPress={add} />
      )}
    </Field>
  );
}
