import { useEffect } from "react";

import ReadingNotice from "../components/paystubs/ReadingNotice";
import StubFields, { DATE_INPUTS, PAY_INPUTS } from "../components/paystubs/StubFields";
import { UNLINKED, doubtfulFields, readStubValues, toStubValues } from "../components/paystubs/stubForm";
import StubPeriodField, { NO_PERIOD_FITS } from "../components/paystubs/StubPeriodField";
import StubPicture from "../components/paystubs/StubPicture";
import ActionButton from "../components/ui/ActionButton";
import Page from "../components/ui/Page";
import { showDone } from "../components/ui/toasts";
import { useEditor } from "../components/forms/useEditor";
import { useWholeForm } from "../components/forms/useForm";
import { discardScan } from "../device/stubReader";
import { useJob } from "../store/appStore";
import { deleteStub, draftStub, saveStub } from "../store/actions/paystubs";
import { InputError } from "../store/records";
import { loadStubPeriods } from "../store/queries/stubPeriods";

/**
 * Edits a saved `stub`, reviews a fresh `reading`, or with neither takes one by hand. `date` is in
 * the period that the user came from; an unlinked stub has none.
 */
export default function StubReviewScreen({ navigation, route }) {
  const { jobId, date, stub, reading } = route.params;
  const { name, currency } = useJob(jobId);
  const form = useWholeForm(
    () => ({
      ...toStubValues(stub ?? draftStub(jobId, reading), currency),
      link: stub ? (date ?? UNLINKED) : null,
    }),
    (values) => readStubValues(values, currency),
  );
  const editor = useEditor(form, form.isChanged || Boolean(reading));
  const doubtful = reading ? doubtfulFields(reading, form.record) : [];

  // Saving keeps a copy, so the scan itself goes whichever way the screen is left.
  const imageUri = reading?.imageUri;
  useEffect(() => () => void discardScan(imageUri).catch(() => {}), [imageUri]);

  const store = async (record) => {
    const link = form.values.link ?? (await loadStubPeriods(jobId, date, record)).fit?.start;
    if (!link) throw new InputError({ link: NO_PERIOD_FITS });
    return (await saveStub(record, { date: link === UNLINKED ? null : link, imageUri })) && link;
  };
  const leave = (link) => {
    // Returns to the comparison that this was opened from, or else takes this screen's place.
    if (link !== UNLINKED) return navigation.popTo("Comparison", { jobId, date: link });
    showDone(`Saved unlinked. Find it under Jobs, in ${name}.`);
    navigation.goBack();
  };

  return (
    <Page
      tag={name}
      title={stub ? "Edit paystub" : reading ? "Review paystub" : "Enter paystub"}
      pinned={(imageUri || stub?.imageName) && <StubPicture scanUri={imageUri} imageName={stub?.imageName} />}
      footer={
        <ActionButton title="Save paystub" icon="checkmark" onPress={() => editor.save(store, leave)} />
      }
    >
      {reading && <ReadingNotice reading={reading} doubtfulCount={doubtful.length} />}
      <StubFields
        title="Hours and pay"
        inputs={PAY_INPUTS}
        form={form}
        currency={currency}
        doubtful={doubtful}
      />
      <StubPeriodField form={form} openedOn={date} />
      <StubFields title="Dates" inputs={DATE_INPUTS} form={form} doubtful={doubtful} />
      {stub && (
        <ActionButton
          title="Delete paystub"
          icon="trash-outline"
          variant="dangerOutline"
          onPress={() => editor.finish(() => deleteStub(stub))}
        />
      )}
    </Page>
  );
}
