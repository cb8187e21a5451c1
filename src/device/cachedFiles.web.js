export const REPORT_FRAME_ID = "printed-report";

/** The last printed report is all that a browser keeps, and only until the page is closed. */
export async function clearCachedFiles() {
  document.getElementById(REPORT_FRAME_ID)?.remove();
}

export async function sweepCachedFiles() {}
