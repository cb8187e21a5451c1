import FileReading from "../components/imports/FileReading";
import ImportOutcome from "../components/imports/ImportOutcome";
import { useImport } from "../components/imports/useImport";
import NoJobsYet from "../components/jobs/NoJobsYet";
import ActionButton from "../components/ui/ActionButton";
import BlankSlate from "../components/ui/BlankSlate";
import Inline from "../components/ui/Inline";
import Notice from "../components/ui/Notice";
import Page from "../components/ui/Page";
import ProgressBar from "../components/ui/ProgressBar";
import Stack from "../components/ui/Stack";
import { offerUndo } from "../components/ui/toasts";
import Txt from "../components/ui/Txt";
import { useAction } from "../components/ui/useAction";
import { APP_NAME } from "../constants/disclaimer";
import { saveImport } from "../store/actions/imports";
import { useAppStore, usualJobId } from "../store/appStore";
import { importedCount } from "../words/importWords";

export default function ImportScreen({ navigation }) {
  const usualId = useAppStore((state) => usualJobId(state) ?? state.jobs[0]?.id);
  const importing = useImport(usualId);
  const run = useAction();
  const { preview, progress, problem } = importing;
  const count = preview?.outcome && importedCount(preview.outcome);
  const choose = () => run(importing.choose);
  const save = async () => {
    if (offerUndo(`Imported ${count}.`, await saveImport(preview))) navigation.goBack();
  };

  const reading = (
    <Inline>
      <Stack grow>
        <Txt variant="small">Reading the file…</Txt>
        <ProgressBar label="Reading progress" share={progress} />
      </Stack>
      <ActionButton title="Cancel" variant="outline" onPress={importing.cancel} />
    </Inline>
  );
  const saving = preview?.outcome && (
    <ActionButton
      title={count ? `Import ${count}` : "Nothing to import"}
      icon="download-outline"
      disabled={!count}
      onPress={() => run(save)}
    />
  );

  return (
    <Page tag={APP_NAME} title="Import shifts" footer={progress === null ? saving : reading}>
      {problem ? <Notice tone="danger">{problem}</Notice> : null}
      {!usualId && <NoJobsYet />}
      {usualId && !preview && (
        <BlankSlate
          icon="download-outline"
          title="Bring in your hours"
          message="Choose a CSV or TSV file from a spreadsheet, a time clock or another tracker. You see every shift before anything is saved."
          action={{
            title: "Choose a file",
            icon: "document-outline",
            disabled: progress !== null,
            onPress: choose,
          }}
        />
      )}
      {preview && <FileReading importing={importing} />}
      {preview?.outcome && <ImportOutcome preview={preview} />}
      {preview && <ActionButton title="Choose another file" variant="outline" onPress={choose} />}
    </Page>
  );
}
