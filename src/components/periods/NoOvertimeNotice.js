import { useNavigation } from "@react-navigation/native";

import { kindOf } from "../../pay/ruleTypes";
import { isClosed } from "../../pay/statements";
import Notice from "../ui/Notice";

/** Without an overtime rule, a long week would look complete when it is not. */
export default function NoOvertimeNotice({ statement }) {
  const navigation = useNavigation();
  const { job, rules, start, end, saved } = statement;
  const applies = (rule) => rule.enabled && (rule.from ?? end) <= end && (rule.to ?? start) >= start;
  if (rules.some((rule) => kindOf(rule) === "overtime" && applies(rule))) return null;

  const addRule = {
    title: "Add an overtime rule",
    onPress: () => navigation.navigate("RuleEditor", { jobId: job.id }),
  };
  return (
    <Notice tone="warning" action={isClosed(saved) ? null : addRule}>
      No overtime rule applies to this period, so every hour is estimated as regular time.
    </Notice>
  );
}
