import { importReaderAsset, readerAssetUrl } from "./browserAssets";
import { pdfErrorCode, readPage, renderPageImage } from "./pdfPages";
import { StubRefusal } from "./refusals";

async function startLoading(uri) {
  const [pdfjs, response] = await Promise.all([importReaderAsset("pdf.js"), fetch(uri)]);
  pdfjs.GlobalWorkerOptions.workerSrc = readerAssetUrl("pdf-worker.js");
  const task = pdfjs.getDocument({
    data: await response.arrayBuffer(),
    wasmUrl: readerAssetUrl("wasm/"),
    standardFontDataUrl: readerAssetUrl("fonts/"),
    isEvalSupported: false,
  });
  return { pdfjs, task };
}

export function openPdf(uri) {
  const loading = startLoading(uri);
  const withPdf = async (work) => {
    const { pdfjs, task } = await loading;
    try {
      return await work(await task.promise, pdfjs);
    } catch (error) {
      throw new StubRefusal(pdfErrorCode(error), error);
    }
  };
  return {
    countPages: () => withPdf((pdf) => pdf.numPages),
    readPage: (pageNumber) => withPdf((pdf, pdfjs) => readPage(pdfjs, pdf, pageNumber)),
    renderPage: (pageNumber) => withPdf((pdf) => renderPageImage(pdf, pageNumber)),
    close() {
      loading.then(({ task }) => task.destroy()).catch(() => {});
    },
  };
}
