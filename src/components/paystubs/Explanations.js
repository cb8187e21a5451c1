import { useState } from "react";

import { loadExplanations } from "../../store/queries/explanations";
import { useQuery } from "../../store/queries/useQuery";
import { plural } from "../../utils/numbers";
import { NO_EXPLANATION, explanationSentence } from "../../words/explanationWords";
import Fold from "../ui/Fold";
import ListRow from "../ui/ListRow";
import Panel from "../ui/Panel";
import Txt from "../ui/Txt";
import CauseDetails from "./CauseDetails";

/** Why the stub differs: the likeliest explanation, with the others a tap away. Each opens its shifts. */
export default function Explanations({ statement, gaps }) {
  const { job, start } = statement;
  const [showsOthers, setShowsOthers] = useState(false);
  // With the differences in its key, an answer for other figures is never shown.
  const { data, isStale } = useQuery(loadExplanations, job.id, start, gaps);

  if (!data || isStale || data.length === 0) {
    return (
      <Panel testID="explanation">
        <Txt color="textSoft" aria-live="polite">
          {!data || isStale ? "Looking for an explanation…" : NO_EXPLANATION}
        </Txt>
      </Panel>
    );
  }
  const row = (causes, isFirst) => {
    const sentence = explanationSentence(causes, job.currency);
    return (
      <Fold key={sentence} title={sentence} divided={!isFirst} gap={0}>
        {causes.map((cause, index) => (
          <CauseDetails key={index} cause={cause} statement={statement} />
        ))}
      </Fold>
    );
  };
  const [likeliest, ...others] = data;
  return (
    <Panel tight testID="explanation">
      {row(likeliest, true)}
      {others.length > 0 && (
        <ListRow
          divided
          title={plural(others.length, "other explanation")}
          detail={others.length > 1 ? "These give the same figures." : "This gives the same figures."}
          expanded={showsOthers}
          onPress={() => setShowsOthers(!showsOthers)}
        />
      )}
      {showsOthers && others.map((causes) => row(causes, false))}
    </Panel>
  );
}
