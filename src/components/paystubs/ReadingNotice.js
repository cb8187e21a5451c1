import { isBlank } from "../../paystub/parse/reading";
import { plural } from "../../utils/numbers";
import Notice from "../ui/Notice";

/** How far a fresh reading can be trusted. */
export default function ReadingNotice({ reading, doubtfulCount }) {
  if (isBlank(reading))
    return <Notice tone="warning">{"Couldn't read this stub—enter values manually."}</Notice>;
  if (doubtfulCount === 0) return <Notice>Check these values against your paystub, then save.</Notice>;
  return (
    <Notice tone="warning">
      {`${plural(doubtfulCount, "value")} may be misread. Check what is marked against your paystub.`}
    </Notice>
  );
}
