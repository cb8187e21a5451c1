import { useNavigation } from "@react-navigation/native";

import { hasOvertimeRule, isClosed } from "../../pay/statements";
import { NO_OVERTIME_REMARK } from "../../words/periodSummary";
import Notice from "../ui/Notice";

/** Without an overtime rule, a long week would look complete when it is not. */
export default function NoOvertimeNotice({ statement }) {
  const navigation = useNavigation();
  const { job, saved } = statement;
  if (hasOvertimeRule(statement)) return null;

  const addRule = {
    title: "Add an overtime rule",
    onPress: () =>
      navigation.navigate("RuleChooser", { jobId: job.id, period: statement.start, search: "overtime" }),
  };
  return (
    <Notice tone="warning" action={isClosed(saved) ? null : addRule}>
      {NO_OVERTIME_REMARK}
    </Notice>
  );
}
