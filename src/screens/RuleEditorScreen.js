import { useState } from "react";

import RuleEditor from "../components/rules/RuleEditor";
import { blankRule } from "../store/actions/rules";
import { useTerms } from "../store/queries/useTerms";
import { choiceTitled } from "../words/ruleSearch";

/** Opens on the saved version `versionId`, or on new rules from the situation titled `choice`. */
export default function RuleEditorScreen({ route }) {
  const { jobId, versionId, choice, period } = route.params;
  const terms = useTerms(jobId);
  const [opened] = useState(() =>
    choice
      ? choiceTitled(choice).rules.map((start, place) => blankRule(jobId, start, place))
      : terms.rules.filter(({ id }) => id === versionId),
  );
  if (!terms.job || opened.length === 0) return null;
  return <RuleEditor terms={terms} opened={opened} title={choice} period={period} />;
}
