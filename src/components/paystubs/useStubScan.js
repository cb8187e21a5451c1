import { useEffect, useRef, useState } from "react";

import { deviceRegion } from "../../device/region";
import { checkFile, discardScan, readStub } from "../../device/stubReader";
import { todayFor } from "../../store/appStore";
import { currencyDigits } from "../../utils/money";

const hintsFor = (job) => ({
  today: todayFor(job),
  dayFirst: deviceRegion().dayFirst,
  currencyDigits: currencyDigits(job.currency),
  payFrequency: job.payFrequency,
  anchorDate: job.anchorDate,
});

/** Files are in the cache, which the system empties if this fails. */
function discardOnAbort(signal, uri) {
  const discard = () => discardScan(uri).catch(() => {});
  if (signal.aborted) discard();
  else signal.addEventListener("abort", discard);
}

/**
 * Takes a stub through the steps "choose", "camera", "crop" and "reading", and hands the reading and
 * its image to `onRead`. A file of several stubs ends in the step "several", which keeps its `readings`.
 * The picked or photographed file is removed however that ends.
 */
export function useStubScan(job, onRead) {
  const [state, setState] = useState({ step: "choose" });
  const attempt = useRef(null);

  const abandon = () => attempt.current?.abort();
  useEffect(() => () => attempt.current?.abort(), []);

  const reset = (refusal) => {
    abandon();
    setState({ step: "choose", refusal });
  };
  const failWith = (signal) => (error) => signal.aborted || reset(error);

  async function read(file, crop) {
    const { signal } = attempt.current;
    const onProgress = (progress) => signal.aborted || setState({ step: "reading", progress });
    onProgress(0);
    const { others, ...first } = await readStub(file, { crop, signal, onProgress, hints: hintsFor(job) });
    if (others.length === 0 && !signal.aborted) {
      abandon();
      return onRead(first);
    }
    const readings = [first, ...others];
    readings.forEach(({ imageUri }) => discardOnAbort(signal, imageUri));
    if (!signal.aborted) setState({ step: "several", readings });
  }
  const startReading = (file, crop) => void read(file, crop).catch(failWith(attempt.current.signal));

  async function fetchFile(getFile, signal) {
    const file = await getFile();
    if (!file) return;
    discardOnAbort(signal, file.uri);
    const aspect = !signal.aborted && (await checkFile(file));
    if (signal.aborted) return;
    if (aspect) setState({ step: "crop", file, aspect });
    else startReading(file);
  }

  return {
    ...state,
    /** `getFile` is a picker or the camera's shutter. */
    begin(getFile) {
      abandon();
      attempt.current = new AbortController();
      const { signal } = attempt.current;
      return fetchFile(getFile, signal).catch(failWith(signal));
    },
    openCamera: () => setState({ step: "camera" }),
    readArea: (crop) => startReading(state.file, crop),
    cancel: () => reset(),
    fail: reset,
  };
}
