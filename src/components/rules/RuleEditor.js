import { useState } from "react";

import { versionOn, versionsOf } from "../../pay/plan/ruleVersions";
import { kindOf } from "../../pay/rules/ruleTypes";
import { useToday } from "../../store/appStore";
import { RULE_KINDS } from "../../words/ruleKinds";
import { AVERAGE_RATE_REMARK } from "../../words/ruleSearch";
import { ruleName } from "../../words/ruleWords";
import { useForm } from "../forms/useForm";
import Txt from "../ui/Txt";
import RuleFields from "./RuleFields";
import { readRuleValues, toRuleValues } from "./ruleForm";
import RulePage from "./RulePage";
import RulePlan from "./RulePlan";
import RuleStatus from "./RuleStatus";

/**
 * The form for the `opened` rules: one saved version, or the new rules of the situation with this `title`.
 * `period` is the first day of the period that they were added from.
 */
export default function RuleEditor({ terms, opened, title, period }) {
  const { job } = terms;
  const today = useToday(job.timezone);
  const [seen] = useState({
    rules: versionsOf(terms.rules, opened[0].ruleId),
    jobs: [{ id: job.id, currency: job.currency }],
  });
  const versions = seen.rules;
  const saved = versions.length > 0 ? opened[0] : null;
  const isOtherVersion = Boolean(saved) && versionOn(versions, today).id !== saved.id;

  const form = useForm(
    () => toRuleValues(opened, job.currency),
    (values) => readRuleValues(values, opened, job),
  );
  const isOnOwnRate = kindOf(opened[0]) === "overtime" && (job.overtimeBase ?? "base") === "base";
  const titleOf = (rule) => {
    if (saved) return ruleName(rule);
    return opened.length > 1 ? RULE_KINDS[rule.type].title : title;
  };

  return (
    <RulePlan form={form} jobId={job.id} today={today} period={period} only={isOtherVersion}>
      <RulePage form={form} job={job} today={today} saved={saved} seen={seen} isOtherVersion={isOtherVersion}>
        {saved ? (
          <RuleStatus form={form} rule={saved} isOtherVersion={isOtherVersion} />
        ) : (
          <Txt variant="small">Change these terms to match what your own job pays.</Txt>
        )}
        {opened.map((rule, place) => (
          <RuleFields
            key={rule.id}
            form={form}
            place={place}
            rule={rule}
            title={titleOf(rule)}
            canEnd={!saved || (!isOtherVersion && versions.at(-1).id === rule.id)}
            terms={terms}
            today={today}
          />
        ))}
        {isOnOwnRate ? <Txt variant="small">{AVERAGE_RATE_REMARK}</Txt> : null}
      </RulePage>
    </RulePlan>
  );
}
