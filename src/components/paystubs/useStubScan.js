import { useEffect, useRef, useState } from "react";
import { Image } from "react-native";

import { deviceRegion } from "../../device/region";
import { discardScan, readStub } from "../../device/stubReader";
import { MAX_MEGABYTES } from "../../device/stubReader/refusals";
import { todayFor } from "../../store/appStore";
import { currencyDigits } from "../../utils/money";

const hintsFor = (job) => ({
  today: todayFor(job),
  dayFirst: deviceRegion().dayFirst,
  currencyDigits: currencyDigits(job.currency),
  payFrequency: job.payFrequency,
  anchorDate: job.anchorDate,
});

/** Null for a PDF, and for a file that the reader is about to refuse. */
async function croppableShape({ uri, kind, size }) {
  if (kind !== "image" || size > MAX_MEGABYTES * 1024 * 1024) return null;
  return new Promise((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve(width > 0 && height > 0 ? width / height : null),
      () => resolve(null),
    ),
  );
}

/**
 * Takes a stub through the steps "choose", "camera", "crop" and "reading", and hands the reading and
 * its image to `onRead`. The picked or photographed file is removed however that ends.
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

  async function read(file, crop) {
    const { signal } = attempt.current;
    const onProgress = (progress) => signal.aborted || setState({ step: "reading", progress });
    onProgress(0);
    try {
      const reading = await readStub(file, { crop, signal, onProgress, hints: hintsFor(job) });
      if (signal.aborted) return await discardScan(reading.imageUri);
      abandon();
      onRead(reading);
    } catch (error) {
      if (!signal.aborted) reset(error);
    }
  }

  /** `getFile` is a picker or the camera's shutter. */
  async function begin(getFile) {
    abandon();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const file = await getFile();
    if (!file) return;
    // The copy is in the cache, which the system empties if this fails.
    const removeFile = () => discardScan(file.uri).catch(() => {});
    if (signal.aborted) return removeFile();
    signal.addEventListener("abort", removeFile);

    const aspect = await croppableShape(file);
    if (signal.aborted) return;
    if (aspect) setState({ step: "crop", file, aspect });
    else read(file);
  }

  return {
    ...state,
    begin,
    openCamera: () => setState({ step: "camera" }),
    readArea: (crop) => read(state.file, crop),
    cancel: () => reset(),
    fail: reset,
  };
}
