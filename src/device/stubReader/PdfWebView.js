"use dom";

import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
// Importing the worker makes pdf.js run it in this page: a file:// page cannot start a Worker.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { useEffect } from "react";

import { pdfErrorCode, readPageWords, renderPageImage } from "./pdfPages";

// Decoders for the image formats of office scanners.
const DECODERS = {
  "jbig2.wasm": require("pdfjs-dist/wasm/jbig2.wasm"),
  "openjpeg.wasm": require("pdfjs-dist/wasm/openjpeg.wasm"),
};

class BundledDecoders {
  async fetch({ filename }) {
    // Unlike fetch, this helper can read file:// addresses.
    const url = new URL(DECODERS[filename], document.baseURI).href;
    return new Uint8Array(await pdfjs.fetchData(url, "arraybuffer"));
  }
}

async function answerRequests(exchange) {
  const pieces = [];
  let pdf = null;
  const handlers = {
    append: ({ base64 }) => pieces.push(atob(base64)),
    async open() {
      const data = pieces.splice(0).join("");
      const options = { data, BinaryDataFactory: BundledDecoders, isEvalSupported: false };
      pdf = await pdfjs.getDocument(options).promise;
      return pdf.numPages;
    },
    words: ({ pageNumber }) => readPageWords(pdfjs, pdf, pageNumber),
    render: ({ pageNumber }) => renderPageImage(pdf, pageNumber),
  };

  for (let answer = null; ;) {
    const request = await exchange(answer);
    try {
      answer = { result: await handlers[request.type](request) };
    } catch (error) {
      answer = { errorCode: pdfErrorCode(error) };
    }
  }
}

let answering = null;

/** Runs pdf.js for the phone, whose JavaScript engine has no canvas. It draws nothing. */
export default function PdfWebView({ exchange }) {
  useEffect(() => {
    // The bridge hands over a new function at each render, and all of them reach the same channel.
    answering ??= answerRequests(exchange);
  }, [exchange]);
  return null;
}
