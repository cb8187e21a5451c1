import { useNavigation } from "@react-navigation/native";

import { spareOf } from "../../paystub/check/backPay";
import { formatRange } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";

/** The back pay that this period's stubs hold for earlier periods. */
export default function BackPayList({ statement, comparison }) {
  const navigation = useNavigation();
  const { job, start } = statement;
  const canAdd =
    comparison.state !== "match" && !comparison.isRepaid && spareOf(statement, comparison) !== null;
  if (!canAdd && comparison.paidOut.length === 0) return null;
  const edit = (tie) => () => navigation.navigate("BackPay", { jobId: job.id, date: start, tie });
  return (
    <Panel tight>
      {comparison.paidOut.map(({ stub, part }, index) => (
        <ListRow
          key={`${stub.id} ${part.start}`}
          divided={index > 0}
          icon="return-down-back-outline"
          title={`Back pay for ${formatRange(part)}`}
          value={formatMoney(part.amountMinor, job.currency)}
          onPress={edit({ stub, part })}
        />
      ))}
      {canAdd && (
        <ListRow
          divided={comparison.paidOut.length > 0}
          icon="add"
          title="Add back pay"
          detail="If part of this paystub pays for an earlier period."
          onPress={edit()}
        />
      )}
    </Panel>
  );
}
