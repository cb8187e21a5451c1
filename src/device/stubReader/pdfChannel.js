import { create } from "zustand";

import { StubRefusal } from "./refusals";

const ANSWER_TIMEOUT_MS = 60_000;

/** The channels of the PDFs being read. StubReaderHost shows one web view for each. */
export const usePdfChannels = create(() => []);

let nextId = 1;

/**
 * Carries one request at a time to a web view. The view calls `exchange` with its last answer and
 * is given the next request, so nothing is sent before it has loaded.
 */
export function openPdfChannel() {
  let pending = null;
  let deliver = null;

  const flush = () => {
    if (!pending || !deliver) return;
    deliver(pending.request);
    deliver = null;
  };
  const settle = ({ result, errorCode }) => {
    if (!pending) return;
    const { resolve, reject, timer } = pending;
    pending = null;
    clearTimeout(timer);
    if (errorCode) reject(new StubRefusal(errorCode));
    else resolve(result);
  };

  const channel = {
    id: nextId++,
    ask: (request) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => settle({ errorCode: "unavailable" }), ANSWER_TIMEOUT_MS);
        pending = { request, resolve, reject, timer };
        flush();
      }),
    exchange: (answer) =>
      new Promise((resolve) => {
        if (answer) settle(answer);
        deliver = resolve;
        flush();
      }),
    close() {
      settle({ errorCode: "aborted" });
      usePdfChannels.setState((channels) => channels.filter((other) => other !== channel), true);
    },
  };
  usePdfChannels.setState((channels) => [...channels, channel], true);
  return channel;
}
