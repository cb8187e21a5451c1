import FoundStubs from "../components/paystubs/FoundStubs";
import ReadingProgress from "../components/paystubs/ReadingProgress";
import StubCamera from "../components/paystubs/StubCamera";
import StubCropper from "../components/paystubs/StubCropper";
import StubSources from "../components/paystubs/StubSources";
import { useStubScan } from "../components/paystubs/useStubScan";
import Page from "../components/ui/Page";
import { StubReaderHost } from "../device/stubReader";
import { useJob } from "../store/appStore";

/** Adds a stub to `jobId`, starting from the period around `date`. */
export default function StubCaptureScreen({ navigation, route }) {
  const { jobId, date } = route.params;
  const job = useJob(jobId);
  const review = (reading) => navigation.replace("StubReview", { jobId, date, reading });
  const reviewOneOfSeveral = (reading) => navigation.navigate("StubReview", { jobId, date, reading });
  const scan = useStubScan(job, review);
  const { step } = scan;

  return (
    <>
      <Page tag={job.name} title="Add paystub" scrolls={step !== "camera" && step !== "crop"}>
        {step === "choose" && <StubSources scan={scan} onEnterByHand={() => review()} />}
        {step === "camera" && <StubCamera scan={scan} />}
        {step === "crop" && <StubCropper scan={scan} />}
        {step === "reading" && <ReadingProgress scan={scan} />}
        {step === "several" && <FoundStubs scan={scan} currency={job.currency} onOpen={reviewOneOfSeveral} />}
      </Page>
      <StubReaderHost />
    </>
  );
}
