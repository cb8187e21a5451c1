import { useEffect, useState } from "react";

import { pickSheet, previewImport } from "../../store/actions/imports";
import { describeRefusal } from "../../words/importWords";

/**
 * A file on its way in. `preview` is its latest reading, which is out of date while `progress` is not null.
 * `answer(changes)` reads it again, and `problem` says why a file can't be read at all.
 */
export function useImport(usualId) {
  const [request, setRequest] = useState(null);
  const [result, setResult] = useState({});
  const [share, setShare] = useState(0);
  const [isOpening, setOpening] = useState(false);

  useEffect(() => {
    if (!request) return;
    const { sheet, jobId, changes } = request;
    const controller = new AbortController();
    const { signal } = controller;
    previewImport(sheet.rows, { jobId, changes, signal, onProgress: setShare }).then(
      (preview) => !signal.aborted && setResult({ request, preview }),
      (error) => !signal.aborted && setResult({ request, problem: error.message }),
    );
    return () => controller.abort();
  }, [request]);

  function start(next, kept) {
    setShare(0);
    setRequest(next);
    setResult(kept);
  }

  async function choose() {
    const sheet = await pickSheet(() => setOpening(true)).finally(() => setOpening(false));
    if (sheet?.refusal) start(null, { problem: describeRefusal(sheet) });
    else if (sheet) start({ sheet, jobId: request?.jobId ?? usualId, changes: {} }, {});
  }

  return {
    sheet: request?.sheet,
    jobId: request?.jobId,
    preview: result.preview,
    problem: result.problem,
    progress: isOpening ? 0 : request && result.request !== request ? share : null,
    choose,
    cancel: () => start(result.request ?? null, result),
    setJobId: (jobId) => start({ ...request, jobId }, result),
    answer: (changes) => start({ ...request, changes: { ...request.changes, ...changes } }, result),
  };
}
