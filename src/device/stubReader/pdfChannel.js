import { File } from "expo-file-system";
import { create } from "zustand";

import { StubRefusal } from "./refusals";

const ANSWER_TIMEOUT_MS = 60_000;
// Requests reach the web view as injected script, so a large file goes in pieces.
const BASE64_PIECE = 1024 * 1024;

/** The channels of the files being read. StubReaderHost shows one web view for each. */
export const usePdfChannels = create(() => []);

let nextId = 1;

/**
 * Carries one request at a time to a web view. The view calls `exchange` with its last answer and
 * is given the next request, so nothing is sent before it has loaded.
 */
export function openPdfChannel() {
  let pending = null;
  let deliver = null;
  let isClosed = false;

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
        if (isClosed) throw new StubRefusal("aborted");
        const timer = setTimeout(() => settle({ errorCode: "unavailable" }), ANSWER_TIMEOUT_MS);
        pending = { request, resolve, reject, timer };
        flush();
      }),
    async askAboutFile(uri, request) {
      const base64 = await new File(uri).base64();
      for (let start = 0; start < base64.length; start += BASE64_PIECE) {
        await channel.ask({ type: "append", base64: base64.slice(start, start + BASE64_PIECE) });
      }
      return channel.ask(request);
    },
    exchange: (answer) =>
      new Promise((resolve) => {
        if (answer) settle(answer);
        deliver = resolve;
        flush();
      }),
    close() {
      isClosed = true;
      settle({ errorCode: "aborted" });
      usePdfChannels.setState((channels) => channels.filter((other) => other !== channel), true);
    },
  };
  usePdfChannels.setState((channels) => [...channels, channel], true);
  return channel;
}
