import { useNavigation } from "@react-navigation/native";

import { formatDay } from "../../utils/dates";
import { formatMoney } from "../../utils/money";
import ListRow from "./ListRow";

export default function BonusRow({ bonus, currency }) {
  const navigation = useNavigation();
  return (
    <ListRow
      divided
      title={formatDay(bonus.date)}
      detail={bonus.note ? `Bonus · ${bonus.note}` : "Bonus"}
      value={formatMoney(bonus.amountMinor, currency)}
      onPress={() => navigation.navigate("BonusEditor", { jobId: bonus.jobId, bonus })}
    />
  );
}
