import { isBlank } from "../../paystub/parse/reading";
import { plural } from "../../utils/numbers";
import { useFormState } from "../forms/useForm";
import Notice from "../ui/Notice";
import { doubtfulFields, isDoubtfulLine } from "./stubForm";

/** How far a fresh reading can be trusted. */
export default function ReadingNotice({ form, reading }) {
  const doubtfulCount = useFormState(
    form,
    ({ record, values, lines }) =>
      doubtfulFields(reading, record).length +
      values.lineKeys.filter((key) => isDoubtfulLine(reading, key, lines[key])).length,
  );
  if (isBlank(reading))
    return <Notice tone="warning">{"Couldn't read this stub—enter values manually."}</Notice>;
  if (doubtfulCount === 0) return <Notice>Check these values against your paystub, then save.</Notice>;
  return (
    <Notice tone="warning">
      {`${plural(doubtfulCount, "value")} may be misread. Check what is marked against your paystub.`}
    </Notice>
  );
}
