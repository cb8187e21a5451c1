import { space } from "../../constants/tokens";
import { rateForRule } from "../../pay/engine/terms";
import { ruleExample } from "../../pay/ruleExamples";
import { formatMoney } from "../../utils/money";
import { describeExample } from "../../words/exampleWords";
import FigureLine from "../ui/FigureLine";
import Stack from "../ui/Stack";
import Txt from "../ui/Txt";
import PreviewLines from "./PreviewLines";

/** What a rule, on its own, does to a few made-up shifts. */
export default function RuleExample({ rule, job, today }) {
  const example = ruleExample(rule, { job, rateMinor: rateForRule(job, rule, today), today });
  const gross = ({ grossEstimate }) => formatMoney(grossEstimate, job.currency);
  return (
    <Stack gap={space.sm}>
      <Txt variant="strong">{describeExample(example, rule).join("\n")}</Txt>
      <PreviewLines lines={example.after.lines} currency={job.currency} />
      <FigureLine label="Without this rule" value={gross(example.before)} />
      <FigureLine strong label="With it" value={gross(example.after)} />
    </Stack>
  );
}
