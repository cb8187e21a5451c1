import { ruleWarnings } from "../../words/ruleWarnings";
import Notice from "../ui/Notice";

const MOST_SHOWN = 3;

export default function RuleWarnings({ doubts }) {
  return ruleWarnings(doubts.slice(0, MOST_SHOWN)).map((warning) => (
    <Notice key={warning} tone="warning">
      {warning}
    </Notice>
  ));
}
