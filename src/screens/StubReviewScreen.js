import { useEffect, useState } from "react";

import { useEditor } from "../components/forms/useEditor";
import { useForm } from "../components/forms/useForm";
import ReadingNotice from "../components/paystubs/ReadingNotice";
import StubField from "../components/paystubs/StubField";
import { UNLINKED, readStubValues, toStubValues } from "../components/paystubs/stubForm";
import StubLines from "../components/paystubs/StubLines";
import StubPeriodField from "../components/paystubs/StubPeriodField";
import StubPicture from "../components/paystubs/StubPicture";
import ActionButton from "../components/ui/ActionButton";
import Page from "../components/ui/Page";
import Panel from "../components/ui/Panel";
import { showDone } from "../components/ui/toasts";
import { discardScan } from "../device/stubReader";
import { deleteStub, draftStub, saveStub } from "../store/actions/paystubs";
import { useJob } from "../store/appStore";
import { loadStubPeriods } from "../store/queries/stubPeriods";
import { InputError } from "../store/records";
import { noPeriodReason } from "../words/stubWords";

/**
 * Edits a saved `stub`, reviews a fresh `reading`, or with neither takes one by hand. `date` is in
 * the period that the user came from; an unlinked stub has none.
 */
export default function StubReviewScreen({ navigation, route }) {
  const { jobId, date, stub, reading } = route.params;
  const job = useJob(jobId);
  const [currency] = useState(job.currency);
  const form = useForm(
    () => ({
      ...toStubValues(stub ?? draftStub(jobId, reading), currency),
      link: stub ? (date ?? UNLINKED) : null,
    }),
    (values) => readStubValues(values, currency),
  );
  const editor = useEditor(form, Boolean(reading));

  // Saving keeps a copy, so the scan itself goes whichever way the screen is left.
  const imageUri = reading?.imageUri;
  useEffect(() => () => void discardScan(imageUri).catch(() => {}), [imageUri]);

  const store = async (record) => {
    const { fit, basis } = await loadStubPeriods(jobId, date, record);
    const link = form.getState().values.link ?? fit?.start;
    if (!link) throw new InputError({ link: noPeriodReason(basis) });
    const place = { date: link === UNLINKED ? null : link, imageUri, opened: stub, currency };
    return (await saveStub(record, place)) && link;
  };
  const leave = (link) => {
    if (link === UNLINKED) {
      showDone("Saved unlinked. It waits on Home.");
      return navigation.goBack();
    }
    const isFromComparison = navigation.getState().routes.at(-2)?.name === "Comparison";
    navigation[isFromComparison ? "popTo" : "replace"]("Comparison", { jobId, date: link });
  };
  const shared = { form, currency, reading };

  return (
    <Page
      tag={job.name}
      title={stub ? "Edit paystub" : reading ? "Review paystub" : "Enter paystub"}
      pinned={(imageUri || stub?.imageName) && <StubPicture scanUri={imageUri} imageName={stub?.imageName} />}
      footer={
        <ActionButton title="Save paystub" icon="checkmark" onPress={() => editor.save(store, leave)} />
      }
    >
      {reading && <ReadingNotice form={form} reading={reading} />}
      <Panel title="Hours and pay">
        <StubField {...shared} name="grossMinor" label="Gross pay" hint="Before taxes and deductions." />
        <StubField {...shared} name="regularHours" label="Regular hours" />
        <StubField {...shared} name="otHours" label="Overtime hours" />
        <StubField
          {...shared}
          name="totalHours"
          label="Total hours"
          hint="With paid leave. Leave blank what is not printed."
        />
      </Panel>
      <StubLines {...shared} />
      <Panel title="Dates">
        <StubField {...shared} name="periodStart" label="Period start" />
        <StubField {...shared} name="periodEnd" label="Period end" />
        <StubField {...shared} name="payDate" label="Pay date" />
      </Panel>
      <StubPeriodField form={form} job={job} openedOn={date} />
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
