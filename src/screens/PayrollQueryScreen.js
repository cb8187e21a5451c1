import { useState } from "react";

import Chips from "../components/forms/Chips";
import ActionButton from "../components/ui/ActionButton";
import BlankSlate from "../components/ui/BlankSlate";
import Columns from "../components/ui/Columns";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import Skeleton from "../components/ui/Skeleton";
import { showDone } from "../components/ui/toasts";
import Txt from "../components/ui/Txt";
import { useAction } from "../components/ui/useAction";
import { copyText } from "../device/clipboard";
import { canShareText, shareText } from "../device/messages";
import { markDifference } from "../store/actions/differences";
import { useJob } from "../store/appStore";
import { loadExplanations } from "../store/queries/explanations";
import { loadStatement } from "../store/queries/ledgers";
import { useQuery } from "../store/queries/useQuery";
import { compareWithStubs } from "../paystub/check/comparison";
import { explanationTitle } from "../words/explanationWords";
import { payrollQuery, queryText } from "../words/payrollQuery";

/** A message about the difference in `jobId`'s period from `date`, to copy or share. */
export default function PayrollQueryScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const { name, currency } = useJob(jobId);
  const run = useAction();
  const [choice, setChoice] = useState(0);
  const { data: statement } = useQuery(loadStatement, jobId, date);
  const comparison = statement && compareWithStubs(statement);
  const { data: explanations, isStale } = useQuery(loadExplanations, jobId, date, comparison?.gaps);
  const isLoaded = statement && explanations && !isStale;
  const query = isLoaded && payrollQuery(statement, explanations[choice] ?? null);
  const message = query && queryText(query);

  const copy = () => run(() => copyText(message).then(() => showDone("Copied.")));
  const share = () => run(() => shareText({ title: query.title, message }));
  const markAsked = () => run(() => markDifference(jobId, date, "asked").then(() => navigation.goBack()));
  const footer = query && (
    <Columns minWidth={100}>
      <ActionButton title="Copy" icon="copy-outline" onPress={copy} />
      {canShareText() && <ActionButton title="Share" icon="share-outline" onPress={share} />}
    </Columns>
  );

  return (
    <Page tag={name} title="Query for payroll" footer={footer}>
      {!isLoaded && <Skeleton />}
      {isLoaded && !query && (
        <BlankSlate
          icon="checkmark-circle-outline"
          title="Nothing to ask"
          message="This period has no difference."
        />
      )}
      {query && (
        <>
          <Panel>
            <Txt selectable testID="query">
              {message}
            </Txt>
          </Panel>
          {explanations.length > 0 && (
            <Chips
              label="Explanation to give"
              options={[
                ...explanations.map((causes, value) => ({
                  value,
                  label: explanationTitle(causes, currency),
                })),
                { value: -1, label: "None: list every shift" },
              ]}
              value={choice}
              onChange={setChoice}
            />
          )}
          <Txt variant="small">Your notes are not in it. Nothing is sent unless you send it.</Txt>
          {comparison.state !== "asked" && (
            <ActionButton title="Mark as asked about" variant="outline" compact onPress={markAsked} />
          )}
        </>
      )}
    </Page>
  );
}
