import { useState } from "react";

import RuleChooser from "../components/rules/RuleChooser";
import RuleEditor from "../components/rules/RuleEditor";
import Page from "../components/ui/Page";
import { blankRule, termsOfJob } from "../store/actions/rules";

export default function RuleEditorScreen({ route }) {
  const { jobId, ruleId } = route.params;
  const [rules, setRules] = useState(() => termsOfJob(jobId).rules.filter(({ id }) => id === ruleId));
  if (rules.length > 0) return <RuleEditor rules={rules} isNew={!ruleId} />;
  return (
    <Page tag={termsOfJob(jobId).job.name || "New job"} title="New pay rule">
      <RuleChooser
        onChoose={(chosen) => setRules(chosen.map((terms, place) => blankRule(jobId, terms, place)))}
      />
    </Page>
  );
}
