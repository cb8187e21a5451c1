"use dom";

import * as pdfjs from "pdfjs-dist/legacy/build/pdf.mjs";
// Importing the worker makes pdf.js run it in this page: a file:// page cannot start a Worker.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { useEffect } from "react";

import DECODERS from "./pdfDecoders";
import { pdfErrorCode, readPage, renderPageImage } from "./pdfPages";

const LONGEST_SIDE = 4000;

const bytesOf = (binary) => Uint8Array.from(binary, (character) => character.charCodeAt(0));

class EmbeddedDecoders {
  async fetch({ filename }) {
    return bytesOf(atob(DECODERS[filename]));
  }
}

async function drawOnWhite(blob) {
  const image = await createImageBitmap(blob);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  [canvas.width, canvas.height] = [image.width, image.height].map((side) => Math.ceil(side * scale));
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL("image/jpeg", 0.95);
}

async function answerRequests(exchange) {
  const pieces = [];
  let pdf = null;
  const handlers = {
    append: ({ base64 }) => pieces.push(atob(base64)),
    async open() {
      const data = pieces.splice(0).join("");
      const options = { data, BinaryDataFactory: EmbeddedDecoders, isEvalSupported: false };
      pdf = await pdfjs.getDocument(options).promise;
      return pdf.numPages;
    },
    read: ({ pageNumber }) => readPage(pdfjs, pdf, pageNumber),
    render: ({ pageNumber }) => renderPageImage(pdf, pageNumber),
    whiten: ({ mimeType }) => drawOnWhite(new Blob(pieces.splice(0).map(bytesOf), { type: mimeType })),
  };

  for (let answer = null; ;) {
    const request = await exchange(answer);
    try {
      answer = { result: await handlers[request.type](request) };
    } catch (error) {
      answer = { errorCode: request.type === "whiten" ? "notAnImage" : pdfErrorCode(error) };
    }
  }
}

let answering = null;

/** Runs pdf.js and a canvas for the phone, whose JavaScript engine has neither. It shows nothing. */
export default function PdfWebView({ exchange }) {
  useEffect(() => {
    // The bridge hands over a new function at each render, and all of them reach the same channel.
    answering ??= answerRequests(exchange);
  }, [exchange]);
  return null;
}
