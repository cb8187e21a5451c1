import { useAppStore, useToday } from "../../store/appStore";
import { homeZone } from "../../utils/locale";
import { LOST_LETTERS, describeQuestion } from "../../words/importWords";
import ActionButton from "../ui/ActionButton";
import Fold from "../ui/Fold";
import Notice from "../ui/Notice";
import Panel from "../ui/Panel";
import AnswerField from "./AnswerField";
import { ANSWER_FIELDS } from "./answerFields";
import ColumnFields from "./ColumnFields";
import JobFields from "./JobFields";

/** How the file was read: any question about it, where its shifts go, and each guess, to be changed. */
export default function FileReading({ importing: { sheet, jobId, preview, setJobId, answer } }) {
  const jobs = useAppStore((state) => state.jobs);
  const today = useToday(homeZone());
  const { reading } = preview;
  const ask = reading.question?.ask;
  const field = (name) => (
    <AnswerField key={name} name={name} reading={reading} today={today} onAnswer={answer} />
  );
  const guessed = Object.keys(ANSWER_FIELDS).filter(
    (name) => name !== ask && ANSWER_FIELDS[name].isOffered(reading),
  );
  const columns = !reading.isOwn && <ColumnFields reading={reading} onAnswer={answer} />;
  return (
    <Panel title={sheet.name}>
      {sheet.hasLostLetters && <Notice tone="warning">{LOST_LETTERS}</Notice>}
      {ask ? (
        <Notice tone="warning">{describeQuestion(reading)}</Notice>
      ) : (
        <JobFields reading={reading} jobs={jobs} jobId={jobId} onJobChange={setJobId} onAnswer={answer} />
      )}
      {ask === "columns" ? columns : ask && field(ask)}
      {ask === "columns" && [undefined, "break", "workDate"].includes(reading.question.missing) && (
        <ActionButton
          title="These are right"
          variant="secondary"
          onPress={() => answer({ roles: reading.roles })}
        />
      )}
      {ask !== "columns" && (guessed.length > 0 || columns) && (
        <Fold title="Change how it is read" startsOpen={Boolean(reading.answers.roles)}>
          {guessed.map(field)}
          {columns}
        </Fold>
      )}
    </Panel>
  );
}
